import Constants from 'expo-constants';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@src/theme/metrics';
import { CardSlice } from '@src/ui/Card';
import { HeroCard, HeroTitle } from '@src/ui/HeroCard';
import { ListRow } from '@src/ui/ListRow';
import { StackScreen } from '@src/ui/Screen';
import { SectionHeader } from '@src/ui/SectionHeader';
import { Sheet } from '@src/ui/Sheet';
import { Text } from '@src/ui/Text';
import { VirtualList } from '@src/ui/VirtualList';

import notices from './notices.json';

function AboutHeader() {
  return (
    <View style={styles.header}>
      <HeroCard>
        <HeroTitle
          overline={`Version ${Constants.expoConfig.version}`}
          title="Drawbar"
          variant="figureLarge"
        />
        <Text color="onHeroSecondary">
          Live results, standings and the schedule, named for the hitch that the sled’s chain hooks
          to.
        </Text>
      </HeroCard>
      <SectionHeader title="Open-source notices" />
    </View>
  );
}

export function AboutScreen() {
  const [openNotice, setOpenNotice] = useState(null);

  function renderItem({ item, index }) {
    return (
      <CardSlice isFirst={index === 0} isLast={index === notices.length - 1}>
        <ListRow
          title={item.id}
          subtitle={item.license}
          hasChevron
          onPress={() => setOpenNotice(item)}
        />
      </CardSlice>
    );
  }

  return (
    <StackScreen title="About">
      <VirtualList data={notices} renderItem={renderItem} ListHeaderComponent={AboutHeader} />
      {openNotice && (
        <Sheet isOpen title="License" subtitle={openNotice.id} onClose={() => setOpenNotice(null)}>
          <Text variant="secondary" color="secondaryText">
            {openNotice.text || `Used under the ${openNotice.license} license.`}
          </Text>
        </Sheet>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
