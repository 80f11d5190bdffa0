import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { startTransition, useEffect, useState } from 'react';

interface DeferredTabProps {
    /** How long after launch the content is mounted in the background. */
    delayMs: number;
    children: ReactNode;
}

/** Mounts a tab ahead of its first visit, in a render that input can interrupt. */
export function DeferredTab({ delayMs, children }: DeferredTabProps) {
    const isFocused = useIsFocused();
    const [isMounted, setIsMounted] = useState(isFocused);

    useEffect(() => {
        if (isMounted) {
            return undefined;
        }
        const mountContent = () => startTransition(() => setIsMounted(true));
        const timer = setTimeout(mountContent, isFocused ? 0 : delayMs);
        return () => clearTimeout(timer);
    }, [isMounted, isFocused, delayMs]);

    return isMounted ? children : null;
}
