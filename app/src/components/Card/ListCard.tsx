import type { ReactNode } from 'react';
import { Children } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between each two. The first row must not be conditional. */
export function ListCard({ children }: { children: ReactNode }) {
    return (
        <Card isFlush>
            {Children.map(
                children,
                (child, index) =>
                    child && (
                        <>
                            {index > 0 && <Divider />}
                            {child}
                        </>
                    ),
            )}
        </Card>
    );
}
