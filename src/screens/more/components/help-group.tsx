import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Mail from 'lucide-react-native/icons/mail';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/layout/list-group';
import { ListRow } from '@/components/layout/list-row';
import { useSessionMode } from '@/session/hooks';

const HELP_LINKS = [
    { path: '/tutorial', icon: PersonStanding, titleKey: 'more.tutorial' },
    { path: '/setup-guide', icon: BookOpen, titleKey: 'more.setupGuide' },
    { path: '/settings/contact', icon: Mail, titleKey: 'contact.title' },
    { path: '/settings/privacy', icon: ShieldCheck, titleKey: 'privacy.title' },
] as const;

export function HelpGroup(): ReactNode {
    const { t } = useTranslation(['settings', 'samples']);
    const isAccount = useSessionMode() === 'account';
    return (
        <ListGroup title={t('more.help')}>
            {HELP_LINKS.map(({ path, icon, titleKey }) => (
                <ListRow
                    key={path}
                    icon={icon}
                    title={t(titleKey)}
                    onPress={() => router.navigate(path)}
                />
            ))}
            {isAccount && (
                <ListRow
                    icon={FlaskConical}
                    title={t('samples:title')}
                    onPress={() => router.navigate('/samples')}
                />
            )}
        </ListGroup>
    );
}
