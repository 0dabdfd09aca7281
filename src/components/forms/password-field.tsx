import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/icon-button';
import { MINIMUM_PASSWORD_LENGTH } from '@/helpers/validation';

import { TextField, type TextFieldProps } from './text-field';

export function PasswordField(props: TextFieldProps): ReactNode {
    const { t } = useTranslation();
    const [isVisible, setIsVisible] = useState(false);
    return (
        <TextField
            autoCapitalize="none"
            autoComplete="current-password"
            autoCorrect={false}
            secureTextEntry={!isVisible}
            trailing={
                <IconButton
                    icon={isVisible ? EyeOff : Eye}
                    label={t(isVisible ? 'form.hidePassword' : 'form.showPassword')}
                    variant="plain"
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
            {...props}
        />
    );
}

export function NewPasswordField(props: TextFieldProps): ReactNode {
    const { t } = useTranslation();
    const hint = t('form.passwordHint', { minimum: MINIMUM_PASSWORD_LENGTH });
    return <PasswordField autoComplete="new-password" hint={hint} {...props} />;
}
