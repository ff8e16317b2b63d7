// The only file that uses the chart library. It is loaded when a chart is first shown.
import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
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
const BAR_LABEL_WIDTH = 18;
const DATE_LABEL_WIDTH = 44;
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

/** Centres a label under its point. Where `pointSpacing` is less than `labelWidth`, only every nth point gets one. */
function getAxisLabel(
  label: string,
  index: number,
  pointSpacing: number,
  labelWidth: number,
): { label: string; labelTextStyle: TextStyle } {
  const labelInterval = Math.ceil(labelWidth / pointSpacing);
  return {
    label: index % labelInterval === 0 ? label : '',
    labelTextStyle: {
      ...AXIS_TEXT,
      width: labelWidth,
      maxWidth: labelWidth,
      marginLeft: (pointSpacing - labelWidth) / 2,
    },
  };
}

export default function Drawing({ shape, points, width }: DrawingProps): ReactElement {
  const plot = width - AXIS_WIDTH - 10;
  if (shape === 'bars') {
    const slot = Math.min(56, plot / points.length);
    const data = points.map(({ label, percent }, index) => ({
      value: percent ?? 0,
      ...getAxisLabel(label, index, slot, BAR_LABEL_WIDTH),
    }));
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

  const slot = Math.min(80, (plot - DATE_LABEL_WIDTH) / Math.max(1, points.length - 1));
  const data = points.map(({ label, percent }, index) => ({
    value: percent ?? undefined,
    ...getAxisLabel(label, index, slot, DATE_LABEL_WIDTH),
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
