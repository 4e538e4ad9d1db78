"""Prints the sensor statistics that docs/accuracy/simulator.md lists.

Usage: python3 tools/fit-simulator/fit_sensors.py DATA_DIRECTORY
"""

import gzip
import sys
from pathlib import Path

import numpy as np
from scipy import ndimage
from scipy.spatial.transform import Rotation

from recordings import (
    estimate_cadence_hz,
    interpolate_rows,
    list_logs,
    read_capture_rows,
    read_sensor_rows,
    resample_rows,
)

METERS_PER_DEGREE = 111_200
# The standard deviation of a normal variable, over its median absolute value.
MEDIAN_TO_SIGMA = 1.4826
RESTING_SAMPLE_COUNT = 150
SURVEYED_POSITIONS = {
    "android-static-duty-cycled": (37.422578, -122.081678),
    "android-static-carrier-phase": (37.422578, -122.081678),
    "android-static-portland": (45.5298979, -122.6619045),
}


def print_values(label, values):
    print(f"{label}: {', '.join(f'{value:.3g}' for value in np.atleast_1d(values))}")


def estimate_white_noise(values):
    """Second differences remove the trend, and multiply the variance of white noise by 6."""
    return MEDIAN_TO_SIGMA * np.median(abs(np.diff(values, 2, axis=0))) / np.sqrt(6)


def read_fixes(set_directory):
    """Returns the numeric fields of GnssLogger's Fix rows, from the latitude on."""
    with gzip.open(set_directory / "gnss_log.txt.gz", "rt") as log_file:
        return np.array(
            [line.split(",")[2:] for line in log_file if line.startswith("Fix,")], float
        )


def read_gga_rows(nmea_path, qualities):
    """Returns the columns second of the day, latitude and longitude, north and east only."""
    with gzip.open(nmea_path, "rt", errors="ignore") as nmea_file:
        sentences = [line.partition("GGA,")[2].split(",") for line in nmea_file if "GGA," in line]
    rows = np.array([(row[0], row[1], row[3]) for row in sentences if row[5] in qualities], float)
    times, angles = rows[:, 0], rows[:, 1:]
    times_s = times // 10_000 * 3600 + times // 100 % 100 * 60 + times % 100
    return np.column_stack([times_s, angles // 100 + angles % 100 / 60])


def print_fix_errors(name, times_s, positions, true_positions):
    meters_per_degree = METERS_PER_DEGREE * np.array([1, np.cos(np.radians(positions[0, 0]))])
    errors_m = (positions - true_positions) * meters_per_degree
    errors_by_time = dict(zip(np.round(times_s), errors_m))

    def compute_change_m(lag_s):
        start_times_s = [time_s for time_s in errors_by_time if time_s + lag_s in errors_by_time]
        changes_m = [
            errors_by_time[time_s + lag_s] - errors_by_time[time_s] for time_s in start_times_s
        ]
        return np.sqrt(np.mean(np.square(changes_m)))

    variance_m2 = np.mean(errors_m**2)
    correlation_time_s = -30 / np.log(1 - compute_change_m(30) ** 2 / (2 * variance_m2))
    print_values(
        f"{name}: error per axis, change in 1 s, maximum [m], correlation time [s]",
        [
            np.sqrt(variance_m2),
            compute_change_m(1),
            np.hypot(*errors_m.T).max(),
            correlation_time_s,
        ],
    )


def print_fix_statistics(gnss_directory):
    for name, true_position in SURVEYED_POSITIONS.items():
        fixes = read_fixes(gnss_directory / name)
        print_fix_errors(name, np.arange(len(fixes)), fixes[:, :2], true_position)
        print_values(f"{name}: reported accuracy [m]", np.median(fixes[:, 4]))
    for name in ("android-unisoc-street", "android-unisoc-overpass"):
        chipset_path = gnss_directory / name / "chipset.nmea.gz"
        fixes = read_gga_rows(chipset_path, ("1", "2"))
        start_s = read_gga_rows(chipset_path, ("0", "1", "2"))[0, 0]
        print_values(f"{name}: time to first fix [s]", fixes[0, 0] - start_s)
        reference = read_gga_rows(gnss_directory / name / "reference.nmea.gz", ("4",))
        neighbor_times_s = [np.floor(fixes[:, 0]), np.ceil(fixes[:, 0])]
        fixes = fixes[np.isin(neighbor_times_s, reference[:, 0]).all(axis=0)]
        print_fix_errors(name, fixes[:, 0], fixes[:, 1:], interpolate_rows(reference, fixes[:, 0]))
    fixes = read_fixes(gnss_directory / "android-pixel7-walk")
    print_values("android-pixel7-walk: first accuracies [m]", fixes[:8, 4])
    walking_fixes = fixes[fixes[:, 3] > 0.8]
    course_noise_deg = estimate_white_noise(np.unwrap(walking_fixes[:, 5], period=360))
    print_values(
        "android-pixel7-walk: speed [m/s], course noise, reported course accuracy [deg]",
        [np.median(walking_fixes[:, 3]), course_noise_deg, np.median(walking_fixes[:, 8])],
    )


def fit_magnetometer_errors(log_path):
    """Splits the field into a constant in ENU, a constant in device axes and the local anomaly."""
    capture = read_capture_rows(log_path)
    rows = read_sensor_rows(log_path, "magnetometer")
    enu_to_device = Rotation.from_quat(capture[:, 1:5]).inv().as_matrix()
    design = np.hstack([enu_to_device.reshape(-1, 3), np.tile(np.eye(3), (len(capture), 1))])
    fields_ut = interpolate_rows(rows, capture[:, 0]).ravel()
    # rcond drops the offset along an axis that stays vertical, which is unobservable.
    solution_ut = np.linalg.lstsq(design, fields_ut, rcond=0.2)[0]
    offsets_enu_ut = enu_to_device.transpose(0, 2, 1) @ solution_ut[3:]
    offset_ut = np.sqrt(np.mean(offsets_enu_ut[:, :2] ** 2))
    return offset_ut, (fields_ut - design @ solution_ut).std(), estimate_white_noise(rows[:, 1:])


def measure_gait(accelerometer_rows):
    norms_mps2 = np.linalg.norm(resample_rows(accelerometer_rows), axis=1)
    return estimate_cadence_hz(norms_mps2), norms_mps2.std()


def print_stair_statistics(data_directory):
    gaits = {"level": [], "up": [], "down": []}
    for log_path in list_logs(data_directory, "motion-carried/walks/ipin_*"):
        gaits["level"].append(measure_gait(read_sensor_rows(log_path, "accelerometer")))
    for log_path in list_logs(data_directory, "motion-carried/floors/*"):
        times_s, pressures_hpa = read_sensor_rows(log_path, "pressure").T[:2]
        pressures_hpa = ndimage.uniform_filter1d(pressures_hpa, len(times_s) // 20)
        change_hpa = pressures_hpa[-1] - pressures_hpa[0]
        progress = (pressures_hpa - pressures_hpa[0]) / change_hpa
        start_s, end_s = times_s[np.argmax(progress > 0.2)], times_s[np.argmax(progress > 0.8)]
        rows = read_sensor_rows(log_path, "accelerometer")
        stair_rows = rows[(rows[:, 0] > start_s) & (rows[:, 0] < end_s)]
        gaits["up" if change_hpa < 0 else "down"].append(measure_gait(stair_rows))
    for name, values in gaits.items():
        print_values(f"ipin, {name}: cadence [Hz], intensity [m/s2]", np.median(values, axis=0))


def print_motion_statistics(data_directory):
    biases = [
        read_sensor_rows(path, "gyroscope")[:RESTING_SAMPLE_COUNT, 1:].mean(axis=0)
        for path in list_logs(data_directory, "motion/orientation/broad_*")
    ]
    print_values(
        "broad: gyroscope bias [rad/s]", np.median(np.sqrt(np.mean(np.square(biases), axis=1)))
    )
    log_paths = list_logs(data_directory, "motion/orientation/tyrex_*_nexus5_undisturbed_*")
    errors_ut = np.median([fit_magnetometer_errors(path) for path in log_paths], axis=0)
    print_values("tyrex: magnetometer offset, anomaly, noise [uT]", errors_ut)
    noises_hpa = []
    for log_path in list_logs(data_directory, "motion*/floors/*"):
        times_s, pressures_hpa = read_sensor_rows(log_path, "pressure").T[:2]
        indices = np.searchsorted(times_s, np.arange(times_s[0], times_s[-1]))
        noises_hpa.append(estimate_white_noise(pressures_hpa[indices]))
    print_values(
        "floors: pressure noise p50, p95, maximum [hPa]", np.percentile(noises_hpa, [50, 95, 100])
    )


def main():
    data_directory = Path(sys.argv[1])
    print_fix_statistics(data_directory / "gnss")
    print_motion_statistics(data_directory)
    print_stair_statistics(data_directory)


if __name__ == "__main__":
    main()
