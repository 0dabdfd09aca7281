import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useState, type PropsWithChildren, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

interface ModalProps extends PropsWithChildren {
    ref: Ref<{ present(): void; dismiss(): void }>;
    onDismiss?(): void;
}

/** As in the library, a sheet renders in the provider, outside the screen that owns it. */
export const BottomSheetModalProvider = PortalProvider;

/** The library's mock shows a closed sheet's content, and its real modal needs native layout. */
export function BottomSheetModal({ ref, onDismiss, children }: ModalProps) {
    const [isPresented, setIsPresented] = useState(false);
    useImperativeHandle(ref, () => ({
        present: () => setIsPresented(true),
        dismiss: () => {
            setIsPresented(false);
            // The real modal calls onDismiss after its closing animation.
            setTimeout(() => onDismiss?.());
        },
    }));
    return isPresented ? (
        <Portal>
            <View>{children}</View>
        </Portal>
    ) : null;
}

function renderScrollView(props: ScrollViewProps, ref: Ref<ScrollView>) {
    return <ScrollView {...props} ref={ref} />;
}

export function useBottomSheetScrollableCreator() {
    return renderScrollView;
}
