import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderScreenLayout } from './renderScreenLayout';
import { ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

export function SignedInNavigator() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {ROUTES.map(route => (
        <Stack.Screen key={route.name} {...route} />
      ))}
    </Stack.Navigator>
  );
}
