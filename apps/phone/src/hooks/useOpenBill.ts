import { useNavigation } from "@react-navigation/native";

export function useOpenBill(): (billId: string) => void {
    const navigation = useNavigation();
    return (billId) => navigation.navigate("Bill", { billId });
}
