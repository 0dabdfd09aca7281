import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ResetCodeForm } from './components/reset-code-form';
import { ResetRequestForm } from './components/reset-request-form';

export function ResetPasswordScreen(): ReactNode {
    const params = useLocalSearchParams<{ email?: string }>();
    const [email, setEmail] = useState(params.email ?? '');
    const [isCodeSent, setIsCodeSent] = useState(false);

    if (isCodeSent) {
        return <ResetCodeForm email={email} onRequestAgain={() => setIsCodeSent(false)} />;
    }
    return (
        <ResetRequestForm
            initialEmail={email}
            onCodeSent={(recipientEmail) => {
                setEmail(recipientEmail);
                setIsCodeSent(true);
            }}
        />
    );
}
