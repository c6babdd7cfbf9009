import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { Role } from '../lib/apiTypes';
import { AREAS } from './areas';
import { RoleTabNavigator } from './RoleTabNavigator';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

const STACK_SCREENS = AREAS.flatMap((area) => area.stackScreens);

type Props = { role: Role };

export function MemberNavigator({ role }: Props) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={RoleTabNavigator} />
      {STACK_SCREENS.filter(({ roles }) => roles.includes(role)).map(({ name, component, options }) => (
        <Stack.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Stack.Navigator>
  );
}
