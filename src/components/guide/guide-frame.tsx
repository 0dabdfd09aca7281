import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { NavigationBar } from '@/components/layout/navigation-bar';
import { Screen } from '@/components/layout/screen';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';
import { useNavigateBack } from '@/hooks/use-navigate-back';

const styles = StyleSheet.create((theme) => ({
    progress: { flexDirection: 'row', justifyContent: 'center', gap: theme.space(1.5) },
    segment: {
        flex: 1,
        maxWidth: theme.space(8),
        height: theme.space(1),
        borderRadius: theme.radius.pill,
        variants: {
            isReached: {
                true: { backgroundColor: theme.colors.accentText },
                false: { backgroundColor: theme.colors.border },
            },
        },
    },
}));

function ProgressSegment({ isReached }: { isReached: boolean }): ReactNode {
    styles.useVariants({ isReached });
    return <View style={styles.segment} />;
}

interface GuideFrameProps<Step> extends PropsWithChildren {
    steps: readonly Step[];
    step: Step;
    onStepChange(step: NoInfer<Step>): void;
    closeLabel: string;
}

/** A screen of steps. The back button, Android's too, leaves only from the first step. */
export function GuideFrame<Step extends string>({
    steps,
    step,
    onStepChange,
    closeLabel,
    children,
}: GuideFrameProps<Step>): ReactNode {
    const navigateBack = useNavigateBack();
    const stepIndex = steps.indexOf(step);
    const previousStep = steps[stepIndex - 1];

    function handleBackPress(): void {
        if (previousStep) {
            onStepChange(previousStep);
        } else {
            navigateBack();
        }
    }

    useAndroidBackButton(useIsFocused(), handleBackPress);

    return (
        <Screen>
            <NavigationBar
                onLeadingPress={handleBackPress}
                trailing={<IconButton icon={X} label={closeLabel} onPress={navigateBack} />}
            >
                <View style={styles.progress}>
                    {steps.map((name, index) => (
                        <ProgressSegment key={name} isReached={index <= stepIndex} />
                    ))}
                </View>
            </NavigationBar>
            {children}
        </Screen>
    );
}
