import { useNavigation } from '@react-navigation/native';
import { useFeatureGate } from '../billing/useFeatureGate';

/** Returns a function that opens receipt capture, or the upgrade card on the free plan. */
export function useReceiptCapture(): () => void {
  const navigation = useNavigation();
  const { runIfAvailable } = useFeatureGate('receipt_recognition');
  return () => runIfAvailable(() => navigation.navigate('ReceiptCapture'));
}
