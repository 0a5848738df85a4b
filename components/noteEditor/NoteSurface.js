import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { useAppearance } from "../../context/appearance";
import { usePorts } from "../../context/journal";
import { useLock } from "../../context/lock";
import { useHasOverlay } from "../../context/overlays";
import { warn } from "../../context/toasts";
import { FONT_FILES, font } from "../../design";
import { NOTE_TOO_LONG } from "../../domain/notes/limits";
import { sanitizeNote } from "../../domain/notes/sanitize";
import { useNoteText } from "../../hooks/notes/useNoteText";
import { PAGE_SCRIPT, pageCall } from "./pageScript";
import { LEAST_HEIGHT, pageStyle } from "./pageStyle";

const CLEAR_GROUND = { backgroundColor: "transparent" };
const FACES = { 400: font.regular, 600: font.semibold };

/**
 * The day's note in pell's web view. It grows up to `tallest` and then scrolls, or without that
 * fills the room. Each new value of `focusTurn` above 0 puts the caret at the end.
 */
export function NoteSurface({ date, editorRef, focusTurn, onFormats, onFocus, onBlur, ...look }) {
  const { RichEditor, webFonts, lifecycle } = usePorts();
  const { colors } = useAppearance();
  const fontScale = Math.min(useWindowDimensions().fontScale, 2);
  const css = pageStyle({ ...look, colors, fontScale });
  const isInFront = useIsInFront();
  const [loads, setLoads] = useState(0);
  // The system may end a web view's process to free memory, and then a new one is needed.
  const [life, setLife] = useState(0);
  const [overflows, setOverflows] = useState(false);

  const show = (html) => editorRef.current?.setContentHTML(sanitizeNote(html));
  const note = useNoteText(date, show);
  const call = (method, value) => editorRef.current?.command(pageCall(method, value));
  const restyle = useEffectEvent(() => loads > 0 && call("style", css));
  const blur = useEffectEvent(() => editorRef.current?.blurContentEditor());
  const focusAtEnd = useEffectEvent(() => {
    if (!isInFront) return;
    editorRef.current.focusContentEditor();
    call("moveToEnd");
  });

  function prepare() {
    editorRef.current.command(PAGE_SCRIPT);
    editorRef.current.registerToolbar(onFormats);
    call("style", css);
    show(note.current());
    setLoads((count) => count + 1);
    // Without Inter the page is as usable in the system's font.
    Promise.allSettled(
      Object.entries(FACES).map(async ([weight, family]) =>
        call("addFont", { weight, url: await webFonts.urlOf(FONT_FILES[family]) }),
      ),
    );
  }

  function hear({ type, data }) {
    if (type === "typed") note.type(data);
    if (type === "tooLong") warn(NOTE_TOO_LONG + (data.isRefused ? " That was not added." : ""));
  }

  useEffect(() => void restyle(), [css]);
  useEffect(() => {
    if (loads > 0 && focusTurn > 0) focusAtEnd();
  }, [loads, focusTurn]);
  // A web view keeps its keyboard up over a sheet, the next screen and the lock, unless told.
  useEffect(() => {
    if (!isInFront) blur();
  }, [isInFront]);
  useEffect(() => lifecycle.subscribe((state) => state === "background" && blur()), [lifecycle]);

  const grows = Boolean(look.tallest);
  const restart = () => setLife(life + 1);
  return (
    <View style={grows ? styles.growing : styles.filling}>
      {note.isRead && (
        <RichEditor
          key={life}
          ref={editorRef}
          autoCapitalize="sentences"
          autoCorrect
          editorInitializedCallback={prepare}
          editorStyle={CLEAR_GROUND}
          initialHeight={LEAST_HEIGHT}
          nestedScrollEnabled={!grows || overflows}
          pasteAsPlainText
          placeholder="A word, a line or a page…"
          style={{ maxHeight: look.tallest }}
          textZoom={100}
          useContainer={grows}
          onBlur={onBlur}
          onContentProcessDidTerminate={restart}
          onFocus={onFocus}
          onHeightChange={(height) => setOverflows(height > look.tallest)}
          onMessage={hear}
          onRenderProcessGone={restart}
        />
      )}
    </View>
  );
}

function useIsInFront() {
  const isFocused = useIsFocused();
  const isCovered = useHasOverlay();
  const isLocked = useLock("isLocked");
  return isFocused && !isCovered && !isLocked;
}

const styles = StyleSheet.create({ growing: { minHeight: LEAST_HEIGHT }, filling: { flex: 1 } });
