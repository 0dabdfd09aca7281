import { Color, ShaderMaterial } from 'three';

/**
 * Matte clay, lit like the images of statura.processing.outputs.rendering so that the model can
 * replace its placeholder without a change in tone. The geometry supplies the ambient visibility
 * in `color` and a linear RGB `albedo`.
 */
export function createClayMaterial(): ShaderMaterial {
    return new ShaderMaterial({
        vertexColors: true,
        vertexShader: `
            attribute vec3 albedo;
            varying vec3 vAlbedo;
            varying vec3 vNormal;
            varying float vVisibility;

            void main() {
                vAlbedo = albedo;
                vNormal = normalMatrix * normal;
                vVisibility = color.r;
                gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
            }`,
        fragmentShader: `
            varying vec3 vAlbedo;
            varying vec3 vNormal;
            varying float vVisibility;

            const vec3 KEY_DIRECTION = vec3(-0.52, 0.52, 0.678);
            const vec3 FILL_DIRECTION = vec3(0.7, -0.1, 0.707);
            const vec3 RIM_DIRECTION = vec3(0.8, 0.3, -0.52);
            const float AMBIENT_INTENSITY = 0.05;
            const float KEY_INTENSITY = 0.64;
            const float FILL_INTENSITY = 0.06;
            const float RIM_INTENSITY = 0.5;
            const float KEY_WRAP = 0.2;

            void main() {
                vec3 normal = normalize(vNormal);
                float visibility = clamp(vVisibility, 0.0, 1.0);
                float key = max((dot(normal, KEY_DIRECTION) + KEY_WRAP) / (1.0 + KEY_WRAP), 0.0);
                float fill = max(dot(normal, FILL_DIRECTION), 0.0);
                float rim = max(dot(normal, RIM_DIRECTION), 0.0);
                float directLight =
                    KEY_INTENSITY * key * key + FILL_INTENSITY * fill + RIM_INTENSITY * rim * rim;
                float luminance = AMBIENT_INTENSITY * sqrt(visibility) + directLight * visibility;
                gl_FragColor = vec4(max(vAlbedo, 0.0) * luminance, 1.0);
                #include <colorspace_fragment>
            }`,
    });
}

/** A translucent disc with a rim, which darkens toward its center. For a square with UVs. */
export function createFloorMaterial(color: string): ShaderMaterial {
    return new ShaderMaterial({
        transparent: true,
        premultipliedAlpha: true,
        depthWrite: false,
        uniforms: { discColor: { value: new Color(color).convertLinearToSRGB() } },
        vertexShader: `
            varying vec2 vOffset;

            void main() {
                vOffset = 2.0 * uv - 1.0;
                gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
            }`,
        fragmentShader: `
            uniform vec3 discColor;
            varying vec2 vOffset;

            const float DISC_RADIUS = 0.9;
            const float DISC_OPACITY = 0.16;
            const float RIM_OPACITY = 0.3;
            const float RIM_HALF_WIDTH_PX = 1.5;
            const float SHADOW_OPACITY = 0.32;

            void main() {
                float radius = length(vOffset) / DISC_RADIUS;
                float rimDistancePx = (radius - 1.0) / fwidth(radius);
                float rim = 1.0 - smoothstep(0.0, RIM_HALF_WIDTH_PX, abs(rimDistancePx));
                float disc = DISC_OPACITY * clamp(0.5 - rimDistancePx, 0.0, 1.0) + RIM_OPACITY * rim;
                float shadow = SHADOW_OPACITY * (1.0 - smoothstep(0.2, 0.9, radius));
                gl_FragColor = mix(vec4(discColor * disc, disc), vec4(0.0, 0.0, 0.0, 1.0), shadow);
            }`,
    });
}
