// SkSL sources. `Backdrop` passes the uniforms in the order of their declaration.

/** The inverse of the stereographic `projectDirection`. */
const UNPROJECTION_SOURCE = `
uniform float2 center;
uniform float focalLength;
// The columns of each matrix are the view's right, up and forward axes.
uniform float3x3 viewToEnu;

float3 unprojectPoint(float2 point) {
  float2 offset = (point - center) / (2.0 * focalLength);
  float squaredLength = dot(offset, offset);
  return float3(2.0 * offset.x, -2.0 * offset.y, 1.0 - squaredLength) / (1.0 + squaredLength);
}`;

export const SKY_SOURCE = `${UNPROJECTION_SOURCE}
uniform float3x3 viewToEquatorial;
uniform float3 sunDirection;
uniform float milkyWayOpacity;
uniform float2 milkyWaySize;
uniform float3 zenithColor;
uniform float3 lowSkyColor;
uniform float3 horizonColor;
uniform float3 daylightColor;
uniform float3 twilightColor;
uniform float3 milkyWayColor;
uniform shader milkyWay;

const float PI = 3.14159265;
// The sine of -18 degrees, where astronomical twilight ends.
const float NIGHT_SUN_HEIGHT = -0.31;

float4 hashIndexes(float4 indexes) {
  float4 phases = fract(indexes * 0.137);
  return fract(phases * (phases + 17.0) * (phases + 5.3) * 11.0);
}

// Value noise in [0, 1].
float computeNoise(float3 position) {
  float3 weights = smoothstep(0.0, 1.0, fract(position));
  float4 corners = dot(floor(position), float3(1.0, 61.0, 223.0)) + float4(0.0, 1.0, 61.0, 62.0);
  float4 face = mix(hashIndexes(corners), hashIndexes(corners + 223.0), weights.z);
  float2 edge = mix(face.xy, face.zw, weights.y);
  return mix(edge.x, edge.y, weights.x);
}

// The catalogue gives the outline. The cloud texture within it is decorative.
float computeMilkyWay(float3 direction) {
  float2 imagePoint = float2(
    fract(atan(direction.y, direction.x) / (2.0 * PI)),
    acos(clamp(direction.z, -1.0, 1.0)) / PI
  );
  float brightness = milkyWay.eval(imagePoint * milkyWaySize).r;
  if (brightness <= 0.0) {
    return 0.0;
  }
  float clouds = 0.5 * computeNoise(direction * 13.0)
    + 0.32 * computeNoise(direction.yzx * 31.0)
    + 0.18 * computeNoise(direction.zxy * 73.0);
  return brightness / (0.7 + 1.7 * brightness) * (0.35 + 2.2 * clouds * clouds);
}

half4 main(float2 point) {
  float3 viewDirection = unprojectPoint(point);
  float3 direction = viewToEnu * viewDirection;
  float height = abs(direction.z);
  float3 color = mix(lowSkyColor, zenithColor, smoothstep(0.1, 0.95, height));
  color = mix(color, horizonColor, exp(-9.0 * height));

  float daylight = smoothstep(NIGHT_SUN_HEIGHT, 0.1, sunDirection.z);
  float twilight = smoothstep(NIGHT_SUN_HEIGHT, 0.0, -abs(sunDirection.z));
  float sunProximity = exp(3.0 * (dot(direction, sunDirection) - 1.0));
  color += daylight * daylightColor;
  color = mix(color, twilightColor, twilight * sunProximity * exp(-9.0 * height));

  float visibility = milkyWayOpacity * (1.0 - 0.7 * daylight) * (1.0 - 0.6 * exp(-9.0 * height));
  color += visibility * computeMilkyWay(viewToEquatorial * viewDirection) * milkyWayColor;
  return half4(color, 1.0);
}`;

export const GROUND_SOURCE = `${UNPROJECTION_SOURCE}
uniform float opacity;
uniform float skylineWidth;
uniform float3 groundColor;
uniform float3 groundAtHorizonColor;
uniform float3 lineColor;
uniform shader skyline;

const float PI = 3.14159265;

// In radians.
float readSkyline(float index) {
  float2 bytes = floor(float2(skyline.eval(float2(index + 0.5, 0.5)).rg) * 255.0 + 0.5);
  return ((256.0 * bytes.x + bytes.y) / 65536.0 - 0.5) * PI;
}

half4 main(float2 point) {
  float3 viewDirection = unprojectPoint(point);
  float3 direction = viewToEnu * viewDirection;
  float position = fract(atan(direction.x, direction.y) / (2.0 * PI)) * skylineWidth;
  float startAltitude = readSkyline(floor(position));
  float endAltitude = readSkyline(floor(position) + 1.0);
  float slope = (endAltitude - startAltitude) * skylineWidth / (2.0 * PI);
  float height = asin(clamp(direction.z, -1.0, 1.0)) - mix(startAltitude, endAltitude, fract(position));
  // In dp, positive in the sky.
  float horizonDistance =
    height * inversesqrt(1.0 + slope * slope) * 2.0 * focalLength / (1.0 + viewDirection.z);
  float3 color = mix(groundColor, groundAtHorizonColor, exp(-12.0 * abs(height)));
  float4 ground = float4(color, 1.0) * opacity * step(horizonDistance, 0.0);
  float lineCoverage = 1.0 - smoothstep(0.2, 0.9, abs(horizonDistance));
  return half4(mix(ground, float4(lineColor, 1.0), lineCoverage));
}`;
