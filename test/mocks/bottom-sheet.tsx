import { Portal, PortalProvider } from '@gorhom/portal';
import {
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useState,
    type PropsWithChildren,
    type Ref,
} from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

interface ModalProps extends PropsWithChildren {
    ref: Ref<{ present(): void; dismiss(): void }>;
    onChange?(snapIndex: number): void;
    onDismiss?(): void;
}

/** As in the library, a sheet renders in the provider, outside the screen that owns it. */
export const BottomSheetModalProvider = PortalProvider;

function ModalContent({ onMount, children }: PropsWithChildren<{ onMount(): void }>) {
    const handleMount = useEffectEvent(onMount);
    useEffect(() => handleMount(), []);
    return <View>{children}</View>;
}

/** The library's mock shows a closed sheet's content, and its real modal needs native layout. */
export function BottomSheetModal({ ref, onChange, onDismiss, children }: ModalProps) {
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
            <ModalContent onMount={() => onChange?.(0)}>{children}</ModalContent>
        </Portal>
    ) : null;
}

function renderScrollView(props: ScrollViewProps, ref: Ref<ScrollView>) {
    return <ScrollView {...props} ref={ref} />;
}

export function useBottomSheetScrollableCreator() {
    return renderScrollView;
}
