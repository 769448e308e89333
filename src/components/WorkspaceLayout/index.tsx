import {Screen} from 'components/Screen';
import type {ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {styles} from './styles';

type Props = {
  header: ReactNode;
  stage: ReactNode;
  timelineHeader?: ReactNode;
  controls: ReactNode;
  /** Scrolls when it does not fit. */
  panel?: ReactNode;
  /** Keeps the stage tall enough for the rail, at the panel's expense. */
  hasToolRail?: boolean;
};

/**
 * Portrait stacks the parts. Landscape gives the stage the whole height, with
 * the rest in a side column. The stage stays mounted when the phone turns.
 */
export function WorkspaceLayout({
  header,
  stage,
  timelineHeader,
  controls,
  panel,
  hasToolRail = false,
}: Props) {
  const {width, height} = useWindowDimensions();
  const orientation = width > height ? 'landscape' : 'portrait';
  return (
    <Screen variant="fullScreen">
      <View style={styles[orientation]}>
        <View
          style={[styles.stageColumn, hasToolRail && styles.railStageColumn]}>
          {orientation === 'portrait' && header}
          <View style={styles.stage}>{stage}</View>
        </View>
        <View style={styles[`${orientation}Controls`]}>
          {orientation === 'landscape' && header}
          <View style={styles[`${orientation}Body`]}>
            <View style={styles.timelineHeader}>{timelineHeader}</View>
            {controls}
            {panel ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.panel}>
                {panel}
              </ScrollView>
            ) : null}
          </View>
        </View>
      </View>
    </Screen>
  );
}
