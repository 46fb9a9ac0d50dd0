import Hand from 'lucide-react-native/icons/hand';
import MapPin from 'lucide-react-native/icons/map-pin';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import Square from 'lucide-react-native/icons/square';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MARK_COLOR_NAMES, MARK_KINDS } from '../../../core/drafts/draft';
import { colors, markColors } from '../../../core/theme';
import {
  useActiveTool,
  useCanComment,
  useDraftDispatch,
  useDraftMark,
  useDraftValue,
} from '../../hooks/viewer/useDraft';
import IconButton from '../IconButton';
import ColorSwatch from './ColorSwatch';

const TOOL_ICONS = {
  move: Hand,
  point: MapPin,
  box: Square,
  arrow: MoveUpRight,
  freehand: PenLine,
};

/** `children` occupy the space of the color and undo buttons while nothing is being drawn. */
export default function Toolbar({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('viewer');
  const dispatch = useDraftDispatch();
  const canComment = useCanComment();
  const activeTool = useActiveTool();
  const activeColor = useDraftValue(draft => draft.color);
  const hasDraftMark = useDraftMark() !== null;
  const [isPaletteOpen, setIsPaletteOpen] = useState(false);
  const isDrawing = activeTool !== null || hasDraftMark;

  function selectColor(color: string): void {
    dispatch({ type: 'select-color', color });
    setIsPaletteOpen(false);
  }

  return (
    <View style={styles.toolbar}>
      {isDrawing && isPaletteOpen ? (
        <View
          role="radiogroup"
          aria-label={t('colors.label')}
          style={styles.group}
        >
          {MARK_COLOR_NAMES.map(name => (
            <ColorSwatch
              key={name}
              role="radio"
              aria-label={t(`colors.${name}`)}
              aria-checked={markColors[name] === activeColor}
              color={markColors[name]}
              onPress={() => selectColor(markColors[name])}
            />
          ))}
        </View>
      ) : (
        <View
          role="radiogroup"
          aria-label={t('tools.label')}
          style={styles.group}
        >
          {[null, ...MARK_KINDS].map(tool => (
            <IconButton
              key={tool ?? 'move'}
              role="radio"
              aria-checked={tool === activeTool}
              icon={TOOL_ICONS[tool ?? 'move']}
              label={t(`tools.${tool ?? 'move'}`)}
              disabled={tool !== null && !canComment}
              onPress={() => dispatch({ type: 'select-tool', tool })}
              isFilled={tool !== null && tool === activeTool}
              style={
                tool === null && activeTool === null && styles.moveSelected
              }
            />
          ))}
        </View>
      )}
      {isDrawing ? (
        <View style={styles.group}>
          <ColorSwatch
            aria-label={t('colors.label')}
            aria-expanded={isPaletteOpen}
            color={activeColor}
            onPress={() => setIsPaletteOpen(!isPaletteOpen)}
          />
          <IconButton
            icon={Undo2}
            label={t('tools.undo')}
            disabled={!hasDraftMark}
            onPress={() => dispatch({ type: 'undo-mark' })}
          />
        </View>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 6,
    backgroundColor: colors.surface,
  },
  group: { flexDirection: 'row' },
  moveSelected: { backgroundColor: colors.border },
});
