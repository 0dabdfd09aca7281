import { usePathname } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { createStore, useStore } from 'zustand';

import { getLastPressedRef, setLastPressedRef } from '@/components/primitives/last-pressed';
import { useServices } from '@/services/context';

const styles = StyleSheet.create({
    underlay: { flex: 1 },
});

const openSheetCountStore = createStore(() => 0);

/** Hides the SheetUnderlay from screen readers while isSheetOpen. */
export function useHiddenUnderlay(isSheetOpen: boolean): void {
    useEffect(() => {
        if (!isSheetOpen) {
            return;
        }
        openSheetCountStore.setState((count) => count + 1);
        return () => openSheetCountStore.setState((count) => count - 1);
    }, [isSheetOpen]);
}

/** Contains the screens. A sheet is not a native window, so the system does not make it modal. */
export function SheetUnderlay({ children }: PropsWithChildren): ReactNode {
    const isHidden = useStore(openSheetCountStore, (count) => count > 0);
    const { screenReader } = useServices();
    const pathname = usePathname();

    // A press on the previous screen did not open a sheet on this one.
    useEffect(() => setLastPressedRef(null), [pathname]);

    // After the last sheet closes, the focus returns to the control that opened the first.
    useEffect(() => {
        const openerRef = isHidden ? getLastPressedRef() : null;
        return () => {
            if (openerRef?.current) {
                screenReader.moveFocus(openerRef.current);
            }
        };
    }, [isHidden, screenReader]);

    return (
        <View
            // A flattened view would reparent the native stack each time isHidden changes.
            collapsable={false}
            accessibilityElementsHidden={isHidden}
            importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
            style={styles.underlay}
        >
            {children}
        </View>
    );
}
