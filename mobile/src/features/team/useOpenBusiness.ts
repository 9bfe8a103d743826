import { StackActions, useNavigation } from '@react-navigation/native';
import { useMembership, useSession } from '../../store/session';

/** Returns a function that selects a business and shows its tabs. */
export function useOpenBusiness(): (businessId: string) => void {
  const navigation = useNavigation();
  const currentBusinessId = useMembership()?.businessId;
  return (businessId) => {
    useSession.setState({ selectedBusinessId: businessId });
    // The navigator closes every screen by itself when the business changes.
    if (businessId === currentBusinessId) navigation.dispatch(StackActions.popToTop());
  };
}
