import { useQuery } from '@tanstack/react-query';
import { ScrollView, StyleSheet, View } from 'react-native';
import { QueryState } from '../../components/QueryState';
import { Button, Orb, Screen } from '../../design-system';
import { accountQueryOptions } from '../../services/api/account';
import { signOut } from '../../services/auth/authSession';

const ORB_SIZE = 148;

/** Shown when the phone has a token but no cached account, as after an update or a reinstall. */
export function AccountLoadingScreen() {
  const query = useQuery(accountQueryOptions);
  const orb = (
    <View style={styles.centered}>
      <Orb size={ORB_SIZE} hasRings={false} />
    </View>
  );
  return (
    <Screen background="gradient">
      <ScrollView contentContainerStyle={styles.content}>
        <QueryState query={query} skeleton={orb}>
          {orb}
        </QueryState>
        {query.isError && (
          <Button label="Sign out" variant="ghost" onPress={() => void signOut()} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
