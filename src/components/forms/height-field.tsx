import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SegmentedControl } from '@/components/buttons/segmented-control';
import { createHeightInput, type HeightPart, updateHeightInput } from '@/helpers/height';
import type { ProfileFormInput } from '@/helpers/validation';

import { FieldFrame } from './field-frame';
import { Input } from './input';

const styles = StyleSheet.create((theme, runtime) => ({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.space(2) },
    part: { flexGrow: 1, flexBasis: theme.space(20) * runtime.fontScale },
}));

/** The field named height of the enclosing FormProvider, in either system of units. */
export function HeightField(): ReactNode {
    const { t } = useTranslation(['common', 'metrics']);
    const { field, fieldState } = useController<ProfileFormInput, 'height'>({ name: 'height' });
    const { ref, value: height, onChange } = field;

    function renderPart(part: HeightPart, label: string, unit: string): ReactNode {
        return (
            <View style={styles.part}>
                <Input
                    ref={part === 'inches' ? undefined : ref}
                    label={label}
                    accessibilityHint={fieldState.error?.message}
                    unit={unit}
                    value={height[part]}
                    isInvalid={fieldState.invalid}
                    inputMode={part === 'feet' ? 'numeric' : 'decimal'}
                    returnKeyType="done"
                    onChangeText={(text) => onChange(updateHeightInput(height, part, text))}
                />
            </View>
        );
    }

    return (
        <FieldFrame label={t('form.height')} errorMessage={fieldState.error?.message}>
            <View style={styles.row}>
                {height.units === 'metric' ? (
                    renderPart('centimeters', t('form.height'), t('metrics:units.metric.length'))
                ) : (
                    <>
                        {renderPart('feet', t('form.feet'), t('metrics:units.feet'))}
                        {renderPart('inches', t('form.inches'), t('metrics:units.imperial.length'))}
                    </>
                )}
                <SegmentedControl
                    label={t('form.heightUnits')}
                    options={[
                        { value: 'metric', label: t('metrics:units.metric.length') },
                        { value: 'imperial', label: t('metrics:units.feet') },
                    ]}
                    value={height.units}
                    onChange={(units) => onChange(createHeightInput(height.heightCm, units))}
                />
            </View>
        </FieldFrame>
    );
}
