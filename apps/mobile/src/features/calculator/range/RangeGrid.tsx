import { HAND_CLASS_GRID, type HandClass } from '@poker-journal/poker/ranges/handClasses';
import { getHandClassWeight, type Range } from '@poker-journal/poker/ranges/range';
import { memo, useCallback, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Touchable } from '../../../ui/controls/Touchable.tsx';
import { Text } from '../../../ui/Text.tsx';
import { applyOpacity, createStyles } from '../../../ui/theme.ts';

const GRID_SIZE = HAND_CLASS_GRID.length;
const MAX_GRID_WIDTH = 572;

/** A drag paints once it moves this far sideways, and scrolls if it first moves this far vertically. */
const DRAG_THRESHOLD = 10;

type SelectionHandler = (handClass: HandClass, isSelected: boolean) => void;

interface CellProps {
  handClass: HandClass;
  weight: number;
  fontSize: number;
  onChange: SelectionHandler;
}

const Cell = memo(function Cell({ handClass, weight, fontSize, onChange }: CellProps): ReactNode {
  const styles = useStyles();
  const isSelected = weight === 1;
  const isPartial = weight > 0 && !isSelected;
  const isPair = handClass.length === 2;
  const unselectedColor = isPartial || isPair ? 'text' : 'textSecondary';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isPartial ? 'mixed' : isSelected}
      label={handClass.replace(/s$/, 's, suited').replace(/o$/, 'o, offsuit')}
      onPress={() => onChange(handClass, !isSelected)}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          isPair && styles.pairCell,
          isPartial && styles.partialCell,
          isSelected && styles.selectedCell,
        ]}
      >
        <Text
          variant="micro"
          color={isSelected ? 'onAccent' : unselectedColor}
          allowFontScaling={false}
          style={[styles.label, { fontSize }]}
        >
          {handClass}
        </Text>
      </View>
    </Touchable>
  );
});

interface RangeGridProps {
  /** Null selects no cell. */
  range: Range | null;
  /** Must keep its identity between renders, or all 169 cells render again. */
  onChange: SelectionHandler;
}

/** The 13x13 starting hands. A tap toggles one, and a drag gives each cell the first one's new state. */
export function RangeGrid({ range, onChange }: RangeGridProps): ReactNode {
  const styles = useStyles();
  const [cellSize, setCellSize] = useState(26);
  const stroke = useRef<{ handClass?: HandClass; isSelecting: boolean }>({ isSelecting: true });
  const isDragging = useRef(false);

  // The release that ends a drag must not also count as a press of its first cell.
  const handleCellPress = useCallback<SelectionHandler>(
    (handClass, isSelected) => {
      if (!isDragging.current) onChange(handClass, isSelected);
    },
    [onChange],
  );

  function getWeight(handClass: HandClass): number {
    return range ? getHandClassWeight(range, handClass) : 0;
  }

  function findHandClass({ x, y }: { x: number; y: number }): HandClass | undefined {
    return HAND_CLASS_GRID[Math.floor(y / cellSize)]?.[Math.floor(x / cellSize)];
  }

  function paintCell(handClass: HandClass | undefined): void {
    stroke.current.handClass = handClass;
    if (handClass) onChange(handClass, stroke.current.isSelecting);
  }

  const paintGesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onBegin: (event) => {
      const handClass = findHandClass(event);
      stroke.current = { handClass, isSelecting: !handClass || getWeight(handClass) < 1 };
    },
    onActivate: () => {
      isDragging.current = true;
      paintCell(stroke.current.handClass);
    },
    onUpdate: (event) => {
      const handClass = findHandClass(event);
      if (handClass !== stroke.current.handClass) paintCell(handClass);
    },
    onDeactivate: () => requestAnimationFrame(() => (isDragging.current = false)),
  });

  return (
    <GestureDetector gesture={paintGesture}>
      <View
        role="group"
        aria-label="Starting hands"
        onLayout={({ nativeEvent }) => setCellSize(nativeEvent.layout.width / GRID_SIZE)}
        style={styles.grid}
      >
        {HAND_CLASS_GRID.map((row) => (
          <View key={row.join()} style={styles.row}>
            {row.map((handClass) => (
              <Cell
                key={handClass}
                handClass={handClass}
                weight={getWeight(handClass)}
                fontSize={Math.min(cellSize * 0.38, 13)}
                onChange={handleCellPress}
              />
            ))}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { alignSelf: 'center', width: '100%', maxWidth: MAX_GRID_WIDTH },
  row: { flexDirection: 'row' },
  target: { flex: 1, aspectRatio: 1, padding: 1 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    backgroundColor: colors.surfaceRaised,
  },
  pairCell: { backgroundColor: colors.border },
  partialCell: { backgroundColor: applyOpacity(colors.accent, 0.35) },
  selectedCell: { backgroundColor: colors.accent },
  label: { letterSpacing: -0.3 },
}));
