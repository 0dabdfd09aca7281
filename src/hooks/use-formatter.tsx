import { createContext, type PropsWithChildren, type ReactNode, use, useMemo } from 'react';

import { createFormatter, type Formatter } from '@/helpers/formatter';
import { useUnits } from '@/queries/profile';
import { useServices } from '@/services/context';

const FormatterContext = createContext<Formatter | null>(null);

export function FormatterProvider({ children }: PropsWithChildren): ReactNode {
    const units = useUnits();
    const { languageTag } = useServices().device.getRegion();
    const formatter = useMemo(() => createFormatter(units, languageTag), [units, languageTag]);
    return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
    const formatter = use(FormatterContext);
    if (!formatter) {
        throw new Error('useFormatter requires a FormatterProvider ancestor');
    }
    return formatter;
}
