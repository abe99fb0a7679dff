import type { PropsWithChildren, ReactElement } from "react";
import { ErrorBoundary, useErrorBoundary } from "react-error-boundary";
import { SafeAreaView } from "react-native-safe-area-context";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { layout } from "@/components/ui/layout";
import { useLocale } from "@/hooks/locale";

interface Props {
    onBack?: () => void;
}

function Crashed({ onBack }: Props): ReactElement {
    const { t } = useLocale();
    const { resetBoundary } = useErrorBoundary();
    return (
        <SafeAreaView style={layout.fill}>
            <EmptyState icon="alert-circle-outline" title={t("recovery.crashTitle")} text={t("recovery.crashText")}>
                {onBack && <Button look="filled" label={t("common.back")} onPress={onBack} />}
                <Button label={t("common.retry")} onPress={resetBoundary} />
            </EmptyState>
        </SafeAreaView>
    );
}

export function CrashGuard({ onBack, children }: PropsWithChildren<Props>): ReactElement {
    return <ErrorBoundary fallback={<Crashed onBack={onBack} />}>{children}</ErrorBoundary>;
}
