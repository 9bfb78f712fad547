import { PricingForm } from '../components/account/PricingForm';
import { Body } from '../components/ui/Body';
import { Screen } from '../components/ui/Screen';
import { usePreferences } from '../context/preferences';
import type { ScreenProps } from '../navigation/routes';

export function RegionScreen({ route, navigation }: ScreenProps<'Region'>) {
  const { pricing, setPricing } = usePreferences();
  const isSignInStep = route.params?.after === 'sign-in';
  return (
    <Screen title="Region and currency">
      <Body>
        <PricingForm
          initialPricing={pricing}
          prefillsFromLocation={isSignInStep}
          submitLabel={isSignInStep ? 'Continue' : 'Save'}
          onSubmit={(chosenPricing) => {
            setPricing(chosenPricing);
            navigation.goBack();
          }}
        />
      </Body>
    </Screen>
  );
}
