"""Readers of the sensor logs and motion-capture files that both fitting scripts use."""

import gzip
import json

import numpy as np
from scipy import signal

SAMPLE_RATE_HZ = 50
CADENCE_RANGE_HZ = (1.15, 2.4)


def read_sensor_rows(log_path, sensor):
    """Returns the columns timestamp_s, x, y and z of one sensor."""
    with gzip.open(log_path, "rt") as log_file:
        rows = [line.split(",") for line in log_file if f",{sensor}," in line]
    return np.array([[float(field or 0) for field in [row[0], *row[2:5]]] for row in rows])


def read_truth(log_path):
    return json.loads(log_path.with_suffix("").with_suffix(".truth.json").read_text())


def read_capture_rows(log_path):
    """Returns the columns timestamp_s, quaternion x, y, z, w, east_m, north_m and up_m."""
    capture_path = log_path.with_suffix("").with_suffix(".truth.csv.gz")
    return np.loadtxt(capture_path, delimiter=",", skiprows=1)


def list_logs(data_directory, pattern):
    log_paths = data_directory.glob(f"{pattern}.csv.gz")
    return sorted(path for path in log_paths if ".truth" not in path.name)


def interpolate_rows(rows, times_s):
    """Returns every column but the first, which is the timestamp, at times_s."""
    return np.column_stack([np.interp(times_s, rows[:, 0], column) for column in rows.T[1:]])


def resample_rows(rows):
    return interpolate_rows(rows, np.arange(rows[0, 0], rows[-1, 0], 1 / SAMPLE_RATE_HZ))


def estimate_cadence_hz(vertical_mps2):
    frequencies_hz, power = signal.welch(
        vertical_mps2, SAMPLE_RATE_HZ, nperseg=min(1024, len(vertical_mps2)), nfft=1024
    )
    is_cadence = (frequencies_hz > CADENCE_RANGE_HZ[0]) & (frequencies_hz < CADENCE_RANGE_HZ[1])
    return frequencies_hz[is_cadence][power[is_cadence].argmax()]
