import { CardFormView } from './CardFormView';

export function KeyCardScreen({ navigation, route }) {
  const { draft } = route.params;
  return (
    <CardFormView
      draft={draft}
      onScan={() => navigation.replace('ScanCard', { draft })}
    />
  );
}
