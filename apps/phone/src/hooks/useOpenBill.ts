import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

export function useOpenBill(): (billId: string) => void {
    const navigation = useNavigation();
    return useCallback((billId) => navigation.navigate("Bill", { billId }), [navigation]);
}
