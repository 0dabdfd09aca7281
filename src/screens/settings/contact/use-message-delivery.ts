import { useEffect, useState } from 'react';

import type { SupportMessage } from '@/api/types';
import { useSendSupportMessage } from '@/queries/account';
import { useServices } from '@/services/context';

type Transport = 'mailApp' | 'server';

/** unknown: the mail app opened and does not report whether the user sent the message. */
type DeliveryResult = 'sent' | 'cancelled' | 'unknown' | 'composerFailed';

interface MessageDelivery {
    /** Undefined until the phone has reported whether it has a mail app. */
    transport: Transport | undefined;
    result: DeliveryResult | undefined;
    sendMessage(message: SupportMessage): Promise<void>;
}

/** Sends through the phone's mail app, or through the server when that is missing or fails. */
export function useMessageDelivery(): MessageDelivery {
    const { mailComposer } = useServices();
    const sendSupportMessage = useSendSupportMessage();
    const [transport, setTransport] = useState<Transport>();
    const [result, setResult] = useState<DeliveryResult>();

    useEffect(() => {
        mailComposer.isAvailable().then(
            (isAvailable) => setTransport(isAvailable ? 'mailApp' : 'server'),
            () => setTransport('server'),
        );
    }, [mailComposer]);

    async function composeMail({ subject, message }: SupportMessage): Promise<void> {
        try {
            setResult(await mailComposer.composeSupportMail(subject, message));
        } catch {
            setTransport('server');
            setResult('composerFailed');
        }
    }

    async function postMessage(message: SupportMessage): Promise<void> {
        await sendSupportMessage.mutateAsync(message);
        setResult('sent');
    }

    return { transport, result, sendMessage: transport === 'mailApp' ? composeMail : postMessage };
}
