// The only file that uses the chart library. It is loaded when a chart is first shown.
import type { ReactElement } from 'react';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { formatNumber } from '@/lib/numbers';
import { colors } from '@/theme/tokens';
import { fonts } from '@/theme/type';

export interface ChartPoint {
  label: string;
  /** Null leaves a gap. */
  percent: number | null;
}

export interface DrawingProps {
  shape: 'bars' | 'line';
  points: ChartPoint[];
  width: number;
}

const AXIS_WIDTH = 30;
const AXIS_TEXT = { color: colors.muted, fontFamily: fonts.regular, fontSize: 10 };
const AXES = {
  height: 140,
  maxValue: 100,
  noOfSections: 4,
  yAxisLabelWidth: AXIS_WIDTH,
  yAxisThickness: 0,
  yAxisTextStyle: AXIS_TEXT,
  yAxisExtraHeight: 20,
  xAxisLabelTextStyle: AXIS_TEXT,
  xAxisColor: colors.fieldBorder,
  rulesColor: colors.softBorder,
  rulesType: 'solid',
  nestedScrollEnabled: true,
  showScrollIndicator: true,
};

export default function Drawing({ shape, points, width }: DrawingProps): ReactElement {
  const plot = width - AXIS_WIDTH - 10;
  if (shape === 'bars') {
    const slot = Math.min(56, Math.max(13, Math.floor(plot / points.length)));
    const data = points.map(({ label, percent }) => ({ label, value: percent ?? 0 }));
    return (
      <BarChart
        {...AXES}
        data={data}
        width={plot}
        barWidth={slot * 0.7}
        spacing={slot * 0.3}
        initialSpacing={slot * 0.15}
        endSpacing={0}
        barBorderTopLeftRadius={3}
        barBorderTopRightRadius={3}
        frontColor={colors.primary}
        disablePress
      />
    );
  }

  // Every week has a place, but only as many have a date as there is room for.
  const slot = Math.min(80, (plot - 44) / Math.max(1, points.length - 1));
  const every = Math.ceil(44 / slot);
  const data = points.map(({ label, percent }, index) => ({
    value: percent ?? undefined,
    label: index % every === 0 ? label : '',
    labelTextStyle: { ...AXIS_TEXT, width: 44, marginLeft: (slot - 44) / 2, maxWidth: 44 },
    hideDataPoint: percent === null,
    dataPointText: percent !== null && slot >= 24 ? formatNumber(percent) : '',
  }));
  return (
    <LineChart
      {...AXES}
      data={data}
      width={plot}
      spacing={slot}
      initialSpacing={22}
      endSpacing={0}
      disableScroll
      color={colors.primary}
      thickness={2}
      dataPointsColor={colors.navy}
      dataPointsRadius={4}
      textColor={colors.secondary}
      textShiftX={-8}
      textShiftY={-6}
      interpolateMissingValues={false}
    />
  );
}
