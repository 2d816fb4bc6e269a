import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { space, TOUCH_SIZE } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  grip: {
    width: TOUCH_SIZE,
    justifyContent: 'center',
    alignItems: 'flex-start',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tools: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.sm,
    backgroundColor: colors.primarySoft,
  },
  hint: { paddingHorizontal: space.lg },
  lifted: { zIndex: 1, opacity: 0.85 },
});
