import type { ReactNode } from 'react';
import { Component } from 'react';
import { FailureScreen } from '../FailureScreen/FailureScreen';

/** Sits below the store provider, so a render error loses no state. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
    override state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    override render() {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <FailureScreen
                title="Something went wrong"
                message="Your trips and answers are still on this phone."
                onRetry={() => this.setState({ hasError: false })}
            />
        );
    }
}
