import type { LedgerDispatch, LedgerState } from "@splitter/state";
import { useDispatch, useSelector } from "react-redux";

export const useLedger = useSelector.withTypes<LedgerState>();
export const useLedgerDispatch = useDispatch.withTypes<LedgerDispatch>();
