import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { impactAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useIsReadOnly } from '@/infrastructure/store';
import { createStyles, usePalette } from '@/infrastructure/theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { t } from '../strings';
import { open } from './navigation';

const TABS = {
  index: { link: '/', icon: 'home' },
  deadlines: { link: '/deadlines', icon: 'calendar' },
  chat: { link: '/chat', icon: 'chatbubble-ellipses' },
  settings: { link: '/settings', icon: 'settings' },
} as const;

type TabName = keyof typeof TABS;

const BAR_HEIGHT = 64;
const BUTTON_SIZE = 64;
const BUTTON_LIFT = 26;
const NOTCH_WIDTH = 116;
const NOTCH_EDGE = 'M0 .5C14 .5 17 6 20 17 25 35 40 45 58 45S91 35 96 17C99 6 102 .5 116 .5';

function Tab({ name, active }: { name: TabName; active: boolean }) {
  const styles = useStyles();
  const { link, icon } = TABS[name];
  const tone = active ? 'primary' : 'neutral';
  const show = () => (router.canDismiss() ? router.dismissTo(link) : router.navigate(link));
  return (
    <Touchable
      role="link"
      aria-current={active ? 'page' : undefined}
      accessibilityState={{ selected: active }}
      onPress={show}
      style={styles.tab}
    >
      <Icon name={active ? icon : `${icon}-outline`} size={22} tone={tone} />
      <Text
        variant="chip"
        tone={tone}
        maxFontSizeMultiplier={1.1}
        numberOfLines={1}
        style={styles.tabLabel}
      >
        {t(`tabs.${name}`)}
      </Text>
      <View style={[styles.dot, active && styles.activeDot]} />
    </Touchable>
  );
}

interface TabBarProps {
  active: string;
  addLabel: string;
  onAdd: () => void;
}

/** Two tabs each side of a notch that holds the add button. It goes last in its screen. */
export function TabBar({ active, addLabel, onAdd }: TabBarProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const tab = (name: TabName) => <Tab name={name} active={name === active} />;
  const add = () => {
    void impactAsync();
    onAdd();
  };
  return (
    <View role="navigation" style={styles.frame}>
      <View style={styles.bar}>
        <View style={styles.side} />
        <Svg width={NOTCH_WIDTH} height={BAR_HEIGHT} aria-hidden>
          <Path d={`${NOTCH_EDGE}V${BAR_HEIGHT}H0Z`} fill={palette.card} />
          <Path d={NOTCH_EDGE} fill="none" stroke={palette.border} />
        </Svg>
        <View style={styles.side} />
        <View style={styles.tabs}>
          <View style={styles.pair}>
            {tab('index')}
            {tab('deadlines')}
          </View>
          <View style={styles.pair}>
            {tab('chat')}
            {tab('settings')}
          </View>
        </View>
      </View>
      <View style={{ height: bottom, backgroundColor: palette.card }} />
      <Touchable aria-label={addLabel} onPress={add} disabled={useIsReadOnly()} style={styles.add}>
        <Icon name="add" size={32} color={palette.onPrimary} />
      </Touchable>
    </View>
  );
}

export const MainTabBar = ({ state }: BottomTabBarProps) => (
  <TabBar
    active={state.routes[state.index]!.name}
    addLabel={t('addEntity')}
    onAdd={() => open('/entities/new')}
  />
);

const useStyles = createStyles((palette) => ({
  // Android ignores taps outside a view's bounds, so the frame reaches up around the button.
  frame: { marginTop: -BUTTON_LIFT, paddingTop: BUTTON_LIFT, pointerEvents: 'box-none' },
  bar: { height: BAR_HEIGHT, flexDirection: 'row', backgroundColor: palette.page },
  side: {
    flex: 1,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.card,
  },
  tabs: { position: 'absolute', inset: 0, flexDirection: 'row', gap: BUTTON_SIZE + 20 },
  pair: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingTop: 6, gap: 1 },
  tabLabel: { fontSize: 11 },
  dot: { width: 4, height: 4, borderRadius: 2 },
  activeDot: { backgroundColor: palette.primary },
  add: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    borderRadius: BUTTON_SIZE / 2,
    backgroundColor: palette.primary,
    boxShadow: '0 4px 10px rgba(28, 42, 78, 0.3)',
  },
}));
