import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { cancelPress, endPress, isStrayTap, startPress } from "./taps";

const CONTROLS = "[tabindex], a, button, input, select, textarea";

function drop(event: Event): void {
    event.preventDefault();
    event.stopPropagation();
}

/** A finger's tap also ends in `mousedown`, which focuses a field or opens a picker, and then in `click`. */
function guardPage(): () => void {
    let finger: PointerEvent | undefined;
    let click: MouseEvent | undefined;
    let stray = false;

    function onPointerDown(event: PointerEvent): void {
        finger = ["touch", "pen"].includes(event.pointerType) ? event : undefined;
    }
    function onMouseDown(event: MouseEvent): void {
        // The control has had the last click by now, and has said whether it acts once.
        if (click) endPress(click, click.timeStamp);
        else cancelPress();
        const { pageX, pageY, timeStamp } = finger ?? event;
        const tap = { pageX, pageY, target: (event.target as Element).closest(CONTROLS), startedAt: timeStamp };
        // A mouse counts its own clicks, so two single ones both act, however close they are.
        stray = (finger !== undefined || event.detail > 1) && isStrayTap(tap);
        finger = click = undefined;
        if (stray) drop(event);
        else if (tap.target) startPress(tap);
    }
    function onClick(event: MouseEvent): void {
        // Keys, screen readers and scripts click without a count.
        if (event.detail === 0) return;
        if (stray) drop(event);
        else click = event;
        stray = false;
    }

    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    window.addEventListener("pointerdown", onPointerDown, options);
    window.addEventListener("mousedown", onMouseDown, options);
    window.addEventListener("click", onClick, options);
    return () => listening.abort();
}

export function TapGuard({ children }: PropsWithChildren): ReactNode {
    useEffect(() => guardPage(), []);
    return children;
}
