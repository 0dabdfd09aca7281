import { useEffect } from 'react';

import { useServices } from '@/services/context';

/** Has the screen reader speak message when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
    const { screenReader } = useServices();
    useEffect(() => {
        if (message) {
            screenReader.announceMessage(message);
        }
    }, [screenReader, message]);
}
