import { Line as Rule, Rect } from 'react-native-svg';
import { VictoryBar } from 'victory-native';

import { palette } from '@/constants/theme';
import { sum } from '@/domain/numbers';

import { ChartCanvas } from './ChartCanvas';

interface Props {
  summary: string;
  /** Stacked from the left, as percentages of the target. */
  parts: { percent: number; colour: string }[];
}

const HEIGHT = 26;
const THICKNESS = 16;
/** The same for every bar, so that the target marks of several bars line up. Longer bars are scaled to fit. */
const FULL_PERCENT = 150;

/** A stacked bar against a mark at 100 %. */
export function TargetBar({ summary, parts }: Props) {
  const percents = parts.map(({ percent }) => percent);
  const fit = Math.min(1, FULL_PERCENT / sum(percents));
  const edge = (index: number) => fit * sum(percents.slice(0, index));
  return (
    <ChartCanvas height={HEIGHT} summary={summary}>
      {(width) => {
        const mark = (width * 100) / FULL_PERCENT;
        return (
          <>
            <Rect y={(HEIGHT - THICKNESS) / 2} width={width} height={THICKNESS} fill={palette.grey} />
            {parts.map(({ colour }, index) => (
              <VictoryBar
                key={index}
                horizontal
                standalone={false}
                width={width}
                height={HEIGHT}
                padding={0}
                domain={{ x: [0, 2], y: [0, FULL_PERCENT] }}
                data={[{ x: 1, y0: edge(index), y: edge(index + 1) }]}
                barWidth={THICKNESS}
                style={{ data: { fill: colour, stroke: palette.page, strokeWidth: 1 } }}
              />
            ))}
            <Rule x1={mark} x2={mark} y1={0} y2={HEIGHT} stroke={palette.ink} strokeWidth={2} />
          </>
        );
      }}
    </ChartCanvas>
  );
}
