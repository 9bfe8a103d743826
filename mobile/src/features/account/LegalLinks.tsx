import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { t as tPrivacy } from '../../i18n/messages/privacy';
import { t as tTerms } from '../../i18n/messages/terms';

export function LegalLinks(): ReactNode {
  const navigation = useNavigation();
  return (
    <Row className="flex-wrap justify-center gap-0">
      <Button variant="text" label={tTerms('title')} onPress={() => navigation.navigate('Terms')} />
      <Button variant="text" label={tPrivacy('title')} onPress={() => navigation.navigate('Privacy')} />
    </Row>
  );
}
