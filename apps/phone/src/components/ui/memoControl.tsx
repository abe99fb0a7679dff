import { type FunctionComponent, memo } from "react";
import useLatestCallback from "use-latest-callback";

/** Redraws a control when what it shows changes, and not for the new handler that each render of its screen gives it. */
export function memoControl<Props extends { onPress: () => unknown }>(
    Control: FunctionComponent<Props>
): FunctionComponent<Props> {
    const Drawn = memo(Control);
    return function WithLatestHandler(props) {
        return <Drawn {...props} onPress={useLatestCallback(props.onPress)} />;
    };
}
