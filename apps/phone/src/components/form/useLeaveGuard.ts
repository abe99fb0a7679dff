import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { askBeforeExit } from "@/device/pageExit";
import { useLocale } from "@/hooks/locale";
import { useQuestions } from "@/components/ui/Questions";

export function useDiscardQuestion(): () => Promise<boolean> {
    const { t } = useLocale();
    const { confirm } = useQuestions();
    return () => confirm(t("common.discardTitle"), t("common.discard"), t("common.keepEditing"));
}

/** Asks before a changed form is left. The returned function leaves without asking, as after a save. */
export function useLeaveGuard(changed: boolean): (go?: () => void) => void {
    const navigation = useNavigation();
    const askToDiscard = useDiscardQuestion();
    const released = useRef(false);
    useEffect(() => (changed ? askBeforeExit() : undefined), [changed]);
    usePreventRemove(changed, async ({ data }) => {
        if (released.current || (await askToDiscard())) navigation.dispatch(data.action);
    });
    return (go = navigation.goBack) => {
        released.current = true;
        go();
    };
}
