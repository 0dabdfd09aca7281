import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';

import type { CameraController } from './camera-controller';

const ACTION_NAMES = ['rotateLeft', 'rotateRight', 'zoomIn', 'zoomOut', 'reset'] as const;
const ROTATION_STEP_RADIANS = Math.PI / 4;
const ZOOM_STEP = 1.5;
const TORSO_FOCUS = { x: 0.5, y: 0.35 };

/** Returns the props that offer a screen reader each camera gesture as a custom action. */
export function useCameraActions(controller: CameraController): AccessibilityProps {
    const { t } = useTranslation('viewer');
    const handlers: Partial<Record<string, () => void>> = {
        rotateLeft: () => controller.applyRotation(-ROTATION_STEP_RADIANS),
        rotateRight: () => controller.applyRotation(ROTATION_STEP_RADIANS),
        zoomIn: () => controller.applyZoom(ZOOM_STEP, TORSO_FOCUS, TORSO_FOCUS),
        zoomOut: () => controller.applyZoom(1 / ZOOM_STEP, TORSO_FOCUS, TORSO_FOCUS),
        reset: () => controller.resetCamera(),
    } satisfies Record<(typeof ACTION_NAMES)[number], () => void>;
    return {
        accessibilityActions: ACTION_NAMES.map((name) => ({ name, label: t(`actions.${name}`) })),
        onAccessibilityAction: (event) => handlers[event.nativeEvent.actionName]?.(),
    };
}
