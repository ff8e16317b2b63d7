import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import { Loaded } from '@/components/Loaded';
import { Text } from '@/components/Text';
import { useActiveYear } from '@/features/schoolYear/useActiveYear';
import { NO_FIGURE } from '@/lib/numbers';
import { nameFields } from './nameFields';
import { editSchoolNames } from './editSchoolNames';

export function SchoolNamesCard(): ReactElement {
  const activeYear = useActiveYear();
  return (
    <Card title={t`Names on documents`} hint={t`Printed in the heading and over the signatures.`}>
      <Loaded query={activeYear}>
        {(year) => (
          <>
            {nameFields().map(({ name, label }) => (
              <View key={name} style={layout.topRow}>
                <Text variant="small" color="muted">
                  {label}
                </Text>
                <Text variant="strong" style={[layout.fill, styles.value]}>
                  {year[name] || NO_FIGURE}
                </Text>
              </View>
            ))}
            <Button
              label={t`Edit names`}
              kind="outlined"
              icon="edit-3"
              onPress={() => void editSchoolNames(year)}
            />
          </>
        )}
      </Loaded>
    </Card>
  );
}

const styles = StyleSheet.create({ value: { textAlign: 'right' } });
