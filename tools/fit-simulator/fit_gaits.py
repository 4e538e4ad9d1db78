"""Prints dev/simulator/motion/recordedGaits.json. docs/accuracy/simulator.md gives the method.

Usage: python3 tools/fit-simulator/fit_gaits.py DATA_DIRECTORY
"""

import json
import sys
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from scipy import ndimage, optimize, signal
from scipy.spatial.transform import Rotation, Slerp

from recordings import (
    SAMPLE_RATE_HZ,
    estimate_cadence_hz,
    interpolate_rows,
    list_logs,
    read_capture_rows,
    read_sensor_rows,
    read_truth,
    resample_rows,
)

GRAVITY_MPS2 = np.array([0, 0, 9.81])
HARMONIC_COUNT = 4
REFERENCE_STEP_LENGTH_M = 0.75
MINIMUM_SPEED_MPS = 0.4
MAXIMUM_CAPTURE_GAP_S = 0.15
COURSE_SMOOTHING_S = 0.6
PERIODICITY_WINDOW_S = 10
# The bag logs have no gyroscope.
ASSUMED_BAG_SWAY_DEG = 2
CAPTURE_NAMES = {
    "in_view": "texting",
    "front_pocket": "front_pocket",
    "back_pocket": "back_pocket",
    "at_ear": "at_ear",
    "swinging": "swinging",
}
LIMB_MODES = ("front_pocket", "back_pocket", "swinging")


@dataclass
class Series:
    """A Fourier series of three axes over the stride phase, and the samples that it splits."""

    coefficients: np.ndarray
    samples: np.ndarray
    residuals: np.ndarray


@dataclass
class Gait:
    source: str
    device_to_body: Rotation
    acceleration_mps2: Series
    rotation_deg: Series | None = None
    step_length_m: float | None = None


def filter_band(values, center_hz):
    """Returns the analytic signal of values within 25% of center_hz."""
    band_hz = [0.75 * center_hz, 1.25 * center_hz]
    sections = signal.butter(2, band_hz, "band", fs=SAMPLE_RATE_HZ, output="sos")
    return signal.hilbert(signal.sosfiltfilt(sections, values))


def compute_phase_rad(values, frequency_hz):
    return np.unwrap(np.angle(filter_band(values, frequency_hz)))


def compute_trunk_phase_rad(acceleration_mps2, cadence_hz):
    """Half the phase of the vertical acceleration. The lateral one selects the leg."""
    step_phase_rad = compute_phase_rad(acceleration_mps2[:, 2], cadence_hz)
    lateral_phase_rad = compute_phase_rad(acceleration_mps2[:, 0], cadence_hz / 2)
    offset_rad = np.angle(np.exp(1j * (step_phase_rad - 2 * lateral_phase_rad)).mean()) / 2
    is_other_leg = np.cos(step_phase_rad / 2 - lateral_phase_rad - offset_rad) < 0
    return step_phase_rad / 2 + np.pi * is_other_leg


def fit_series(phase_rad, values):
    orders = range(1, HARMONIC_COUNT + 1)
    basis = np.column_stack(
        [wave(order * phase_rad) for order in orders for wave in (np.cos, np.sin)]
    )
    samples = values - values.mean(axis=0)
    coefficients = np.linalg.lstsq(basis, samples, rcond=None)[0]
    return Series(coefficients.T, samples, samples - basis @ coefficients)


def fit_captured_gait(log_path, carry_mode):
    capture = read_capture_rows(log_path)
    accelerometer = read_sensor_rows(log_path, "accelerometer")
    start_s = max(capture[0, 0], accelerometer[0, 0])
    times_s = np.arange(start_s, min(capture[-1, 0], accelerometer[-1, 0]), 1 / SAMPLE_RATE_HZ)[
        1:-1
    ]
    positions_m = interpolate_rows(capture, times_s)[:, 4:6]
    velocities_mps = SAMPLE_RATE_HZ * ndimage.gaussian_filter1d(
        positions_m, COURSE_SMOOTHING_S * SAMPLE_RATE_HZ, axis=0, order=1
    )
    speeds_mps = np.hypot(*velocities_mps.T)
    gaps_s = np.diff(capture[:, 0])[np.searchsorted(capture[:, 0], times_s) - 1]
    is_walking = (speeds_mps > MINIMUM_SPEED_MPS) & (gaps_s < MAXIMUM_CAPTURE_GAP_S)

    enu_to_body = Rotation.from_rotvec(np.outer(np.arctan2(*velocities_mps.T), [0, 0, 1]))
    device_to_body = enu_to_body * Slerp(capture[:, 0], Rotation.from_quat(capture[:, 1:5]))(
        times_s
    )
    acceleration_mps2 = device_to_body.apply(interpolate_rows(accelerometer, times_s))
    mean_rotation = device_to_body[is_walking].mean()
    rotation_deg = (device_to_body * mean_rotation.inv()).as_rotvec(degrees=True)

    cadence_hz = estimate_cadence_hz(acceleration_mps2[:, 2])
    if carry_mode in LIMB_MODES:
        phase_rad = compute_phase_rad(rotation_deg[:, 0], cadence_hz / 2)
    else:
        phase_rad = compute_trunk_phase_rad(acceleration_mps2, cadence_hz)
    return Gait(
        source=log_path.name,
        device_to_body=mean_rotation,
        acceleration_mps2=fit_series(phase_rad[is_walking], acceleration_mps2[is_walking]),
        rotation_deg=fit_series(phase_rad[is_walking], rotation_deg[is_walking]),
        step_length_m=np.median(speeds_mps[is_walking]) / cadence_hz,
    )


def read_walking_force_mps2(log_path):
    """Omits the first and last tenth of a step log, in which the phone is handled."""
    force_mps2 = resample_rows(read_sensor_rows(log_path, "accelerometer"))
    margin = len(force_mps2) // 10
    return force_mps2[margin:-margin]


def fit_bag_gait(log_path):
    """Forward is the direction whose acceleration leads the vertical one by a quarter step."""
    force_mps2 = read_walking_force_mps2(log_path)
    up_x, up_y, up_z = force_mps2.mean(axis=0)
    tilt_rad = [np.arctan2(up_y, np.hypot(up_x, up_z)), np.arctan2(-up_x, up_z)]
    device_to_level = Rotation.from_euler("XY", tilt_rad)
    level_mps2 = device_to_level.apply(force_mps2)
    cadence_hz = estimate_cadence_hz(level_mps2[:, 2])
    leading_wave = -filter_band(level_mps2[:, 2], cadence_hz).imag
    course_rad = np.arctan2(*(leading_wave @ level_mps2[:, :2]))
    device_to_body = Rotation.from_rotvec([0, 0, course_rad]) * device_to_level
    acceleration_mps2 = device_to_body.apply(force_mps2)
    phase_rad = compute_trunk_phase_rad(acceleration_mps2, cadence_hz)
    return Gait(log_path.name, device_to_body, fit_series(phase_rad, acceleration_mps2))


def compute_residual_fraction(gait):
    return gait.acceleration_mps2.residuals.var() / gait.acceleration_mps2.samples.var()


def list_step_logs(data_directory, carry_position):
    log_paths = list_logs(data_directory, "motion/steps/*")
    return [path for path in log_paths if read_truth(path)["carry_position"] == carry_position]


def measure_intensities_mps2(step_log_path):
    """Returns the intensity of the part that repeats with the stride, and of the whole."""
    force_mps2 = read_walking_force_mps2(step_log_path)
    norms_mps2 = np.linalg.norm(force_mps2, axis=1)
    windows = np.array_split(norms_mps2, len(norms_mps2) // (PERIODICITY_WINDOW_S * SAMPLE_RATE_HZ))
    stride_lag = 2 * SAMPLE_RATE_HZ / estimate_cadence_hz(norms_mps2)
    lags = range(round(0.85 * stride_lag), round(1.15 * stride_lag))
    # The autocorrelation at one stride is the fraction of the variance that repeats.
    periodic_fraction = np.median(
        [max(np.corrcoef(window[lag:], window[:-lag])[0, 1] for lag in lags) for window in windows]
    )
    return np.sqrt(periodic_fraction) * norms_mps2.std(), norms_mps2.std()


def compute_acceleration_scales(gait, step_log_paths):
    """Returns the factors of the series and of its residual that match walks at ordinary speed."""
    periodic_mps2, total_mps2 = np.median(
        [measure_intensities_mps2(path) for path in step_log_paths], axis=0
    )
    residuals_mps2 = gait.acceleration_mps2.residuals
    series_mps2 = gait.acceleration_mps2.samples - residuals_mps2

    def compute_intensity_mps2(series_scale, residual_scale):
        force_mps2 = GRAVITY_MPS2 + series_scale * series_mps2 + residual_scale * residuals_mps2
        return np.linalg.norm(force_mps2, axis=1).std()

    series_scale = optimize.brentq(
        lambda scale: compute_intensity_mps2(scale, 0) - periodic_mps2, 0, 10
    )
    residual_scale = optimize.brentq(
        lambda scale: compute_intensity_mps2(series_scale, scale) - total_mps2, 0, 10
    )
    return series_scale, residual_scale


def format_vector(values):
    return dict(zip("xyz", (np.round(values, 2) + 0.0).tolist()))


def format_profile(gait, series_scale=1, residual_scale=1, rotation_scale=1):
    yaw_deg, pitch_deg, roll_deg = gait.device_to_body.as_euler("ZXY", degrees=True)
    residuals_mps2 = gait.acceleration_mps2.residuals
    correlation = (residuals_mps2[1:] * residuals_mps2[:-1]).mean() / residuals_mps2.var()
    if gait.rotation_deg is None:
        rotation_deg, sway_deg = np.zeros((3, 0)), ASSUMED_BAG_SWAY_DEG
    else:
        # The yaw residual is left out: it is mostly the error of the course in tight loops.
        rotation_deg, sway_deg = (
            gait.rotation_deg.coefficients,
            gait.rotation_deg.residuals[:, :2].std(),
        )
    return {
        "source": gait.source,
        "scales": {
            "series": round(series_scale, 2),
            "residual": round(residual_scale, 2),
            "rotation": round(rotation_scale, 2),
        },
        "attitude": {
            "trueHeadingDeg": round(-yaw_deg),
            "pitchDeg": round(pitch_deg),
            "rollDeg": round(roll_deg),
        },
        "accelerationMps2": format_vector(series_scale * gait.acceleration_mps2.coefficients),
        "rotationDeg": format_vector(rotation_scale * rotation_deg),
        "residualMps2": format_vector(residual_scale * residuals_mps2.std(axis=0)),
        "residualCorrelationTimeS": round(-1 / SAMPLE_RATE_HZ / np.log(correlation), 3),
        "swayDeg": round(sway_deg, 1),
    }


def fit_captured_profile(data_directory, carry_mode, person):
    pattern = f"motion*/orientation/tyrex_{person}_*_{CAPTURE_NAMES[carry_mode]}"
    gaits = [fit_captured_gait(path, carry_mode) for path in list_logs(data_directory, pattern)]
    gait = min(gaits, key=compute_residual_fraction)
    step_scale = REFERENCE_STEP_LENGTH_M / gait.step_length_m
    if carry_mode == "swinging":
        return format_profile(gait, series_scale=step_scale, rotation_scale=step_scale)
    is_pocket = carry_mode in LIMB_MODES
    step_log_paths = list_step_logs(data_directory, carry_mode if is_pocket else "hand")
    series_scale, residual_scale = compute_acceleration_scales(gait, step_log_paths)
    return format_profile(gait, series_scale, residual_scale, step_scale if is_pocket else 1)


def main():
    data_directory = Path(sys.argv[1])
    profiles = {
        carry_mode: [
            fit_captured_profile(data_directory, carry_mode, person) for person in ("p1", "p2")
        ]
        for carry_mode in CAPTURE_NAMES
    }
    bag_gaits = [fit_bag_gait(path) for path in list_step_logs(data_directory, "bag")]
    profiles["bag"] = [
        format_profile(gait) for gait in sorted(bag_gaits, key=compute_residual_fraction)[:2]
    ]
    print(json.dumps(profiles))


if __name__ == "__main__":
    main()
