import {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
    BottomSheetModal,
    BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
    type ComponentProps,
    type PropsWithChildren,
    type ReactNode,
    useEffect,
    useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { Text } from '@/components/primitives/text';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';
import { useScreenReaderFocus } from '@/hooks/use-screen-reader-focus';

import { useHiddenUnderlay } from './sheet-underlay';

const LIST_SNAP_POINTS = ['80%'];

const styles = StyleSheet.create((theme, runtime) => ({
    background: {
        borderTopLeftRadius: theme.radius.card,
        borderTopRightRadius: theme.radius.card,
        backgroundColor: theme.colors.card,
    },
    handle: {
        alignSelf: 'center',
        width: theme.space(10),
        height: theme.space(1),
        marginVertical: theme.space(2),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.border,
    },
    listDialog: { flex: 1 },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: theme.space(6),
        paddingRight: theme.space(3),
        paddingBottom: theme.space(1),
    },
    title: { flex: 1, paddingVertical: theme.space(2) },
    content: {
        gap: theme.space(3),
        paddingHorizontal: theme.space(6),
        paddingBottom: runtime.insets.bottom + theme.space(5),
    },
}));

// The library's own parts are announced as sliders. The close button serves screen readers.
function SheetBackdrop(props: ComponentProps<typeof BottomSheetBackdrop>): ReactNode {
    const { colors } = useUnistyles().theme;
    return (
        <BottomSheetBackdrop
            {...props}
            accessible={false}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            opacity={1}
            style={[props.style, { backgroundColor: colors.backdrop }]}
        />
    );
}

function LockedSheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
    return <SheetBackdrop {...props} pressBehavior="none" />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
    return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactNode {
    return <View style={styles.handle} />;
}

interface SheetProps extends PropsWithChildren {
    title: string;
    isOpen: boolean;
    /** Called when the user closes the sheet, and not when isOpen closes it. */
    onClose(): void;
    /** Gives a fixed height and no padding to children that are their own scrolling list. */
    hasList?: boolean;
    /** Keeps the user from closing the sheet. After a swipe, it opens again. */
    isLocked?: boolean;
}

/** A bottom sheet that is as tall as its content, and scrolls beyond the screen's height. */
export function Sheet({
    title,
    isOpen,
    onClose,
    hasList = false,
    isLocked = false,
    children,
}: SheetProps): ReactNode {
    const { t } = useTranslation();
    const { theme, rt: runtime } = useUnistyles();
    const modalRef = useRef<BottomSheetModal>(null);
    const isPresentedRef = useRef(false);
    const { targetRef: titleRef, moveFocus } = useScreenReaderFocus();

    useEffect(() => {
        if (isOpen) {
            Keyboard.dismiss();
            modalRef.current?.present();
        } else if (isPresentedRef.current) {
            modalRef.current?.dismiss();
        }
        isPresentedRef.current = isOpen;
    }, [isOpen]);

    function requestClose(): void {
        if (!isLocked) {
            onClose();
        }
    }

    useAndroidBackButton(isOpen, requestClose);
    useHiddenUnderlay(isOpen);

    function handleSnap(snapIndex: number): void {
        if (snapIndex >= 0) {
            moveFocus();
        }
    }

    function handleDismiss(): void {
        if (!isPresentedRef.current) {
            return;
        }
        if (isLocked) {
            // A swipe stays possible: without it, a drag could leave an unmounted sheet open permanently.
            modalRef.current?.present();
        } else {
            isPresentedRef.current = false;
            onClose();
        }
    }

    const dialog = (
        <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={requestClose}
            style={hasList && styles.listDialog}
        >
            <View style={styles.header}>
                <Text ref={titleRef} role="heading" variant="heading" style={styles.title}>
                    {title}
                </Text>
                <IconButton
                    icon={X}
                    label={t('actions.close')}
                    variant="plain"
                    isDisabled={isLocked}
                    onPress={onClose}
                />
            </View>
            {hasList ? children : <View style={styles.content}>{children}</View>}
        </View>
    );

    return (
        <BottomSheetModal
            ref={modalRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backdropComponent={isLocked ? LockedSheetBackdrop : SheetBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            // Content panning holds a list at offset 0 while the sheet opens.
            enableContentPanningGesture={!hasList}
            enableDynamicSizing={!hasList}
            snapPoints={hasList ? LIST_SNAP_POINTS : undefined}
            stackBehavior="push"
            topInset={runtime.insets.top + theme.space(4)}
            onChange={handleSnap}
            onDismiss={handleDismiss}
        >
            {hasList ? dialog : <BottomSheetScrollView>{dialog}</BottomSheetScrollView>}
        </BottomSheetModal>
    );
}
