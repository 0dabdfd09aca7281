import type { PropsWithChildren, ReactNode } from 'react';

import { LargeTitle } from './large-title';
import { NavigationBar } from './navigation-bar';
import { Screen, ScreenBody } from './screen';

interface TitledScreenProps extends PropsWithChildren {
    title: string;
    subtitle?: string;
}

/** A stack screen with a back button, a large title and scrolling content. */
export function TitledScreen({ title, subtitle, children }: TitledScreenProps): ReactNode {
    return (
        <Screen>
            <NavigationBar />
            <ScreenBody>
                <LargeTitle title={title} subtitle={subtitle} />
                {children}
            </ScreenBody>
        </Screen>
    );
}
