import { LONGEST_NOTE } from "../../domain/notes/limits";

/**
 * Runs once inside pell's page, and gives it `window.note` for the app to call. It is text because
 * Hermes keeps no function's source.
 *
 * pell reports a change only after a pause, which a held key never makes and a closing screen
 * does not wait for. So the page reports every change itself.
 */
export const PAGE_SCRIPT = `
  const BLANK = "<div><br></div>";
  const content = document.querySelector("[contenteditable]");
  const sheet = document.head.appendChild(document.createElement("style"));
  const app = window.ReactNativeWebView || window.parent;
  const tell = (type, data) => app.postMessage(JSON.stringify({ type, data }));
  let isCaretLost = false;

  content.setAttribute("role", "textbox");
  content.setAttribute("aria-label", "Note");
  content.setAttribute("aria-multiline", "true");

  function refuseIfTooLong(event, added) {
    const excess = content.textContent.length + added.length - ${LONGEST_NOTE};
    if (added === "" || excess <= 0) return;
    const kept = [...content.textContent].length - [...String(getSelection())].length;
    if (kept + [...added].length <= ${LONGEST_NOTE}) return;
    event.preventDefault();
    event.stopPropagation();
    // A word that the keyboard is still composing cannot be held back. It is stored like any other.
    tell("tooLong", { isRefused: event.defaultPrevented });
  }

  // A long paste goes in as one piece. Line by line, the page is laid out again for each.
  function pasteLines(event) {
    const lines = event.clipboardData.getData("text/plain").split(/\\r\\n?|\\n/);
    refuseIfTooLong(event, lines.map((text) => text || " ").join(""));
    if (event.defaultPrevented || lines.length < 20) return;
    event.preventDefault();
    event.stopPropagation();
    const line = document.createElement("div");
    const asLine = (text) => {
      line.textContent = text;
      return "<div>" + (line.innerHTML || "<br>") + "</div>";
    };
    document.execCommand("insertHTML", false, lines.map(asLine).join(""));
  }

  // pell wraps a bare first letter in a line, which makes a composing keyboard type it twice.
  function keepOneLine() {
    const isBlank = content.childNodes.length <= 1 && ["", "<br>", BLANK].includes(content.innerHTML);
    content.classList.toggle("blank", isBlank);
    if (!isBlank || content.innerHTML === BLANK) return;
    content.innerHTML = BLANK;
    if (document.activeElement === content) getSelection().collapse(content.firstChild);
  }

  const isHeading = () => /^h\\d$/.test(document.queryCommandValue("formatBlock"));
  const isBullet = () => document.queryCommandState("insertUnorderedList");

  function lettersBeforeCaret() {
    const range = document.createRange();
    range.setStart(content, 0);
    range.setEnd(getSelection().focusNode, getSelection().focusOffset);
    return String(range).length;
  }

  // A line has one shape at a time. A change of shape can throw the caret to the line's start.
  function shapeLine(shape) {
    let letters = lettersBeforeCaret();
    if (isHeading()) document.execCommand("formatBlock", false, "<div>");
    if (isBullet() || shape === "bullet") document.execCommand("insertUnorderedList");
    if (shape === "heading") document.execCommand("formatBlock", false, "<h2>");
    if (!getSelection().isCollapsed || letters === lettersBeforeCaret()) return;
    const texts = document.createTreeWalker(content, NodeFilter.SHOW_TEXT);
    while (texts.nextNode() && letters > texts.currentNode.length) {
      letters -= texts.currentNode.length;
    }
    getSelection().collapse(texts.currentNode, letters);
  }

  // New text from the app takes away the line that the caret was on. pell remembers that line, and
  // throws if it has no parent.
  function noticeReplacement(changes) {
    if (document.activeElement === content) return;
    isCaretLost = true;
    for (const { removedNodes } of changes) {
      for (const line of removedNodes) if (!line.parentNode) new DocumentFragment().append(line);
    }
  }

  keepOneLine();
  new MutationObserver(keepOneLine).observe(content, { childList: true, subtree: true });
  new MutationObserver(noticeReplacement).observe(content, { childList: true });
  content.addEventListener("focus", () => (isCaretLost = false));
  content.addEventListener("input", () => tell("typed", content.innerHTML));
  content.addEventListener("beforeinput", (event) => refuseIfTooLong(event, event.data || ""));
  document.addEventListener("paste", pasteLines, true);
  // What is dragged in keeps its links and pictures.
  document.addEventListener("drop", (event) => event.preventDefault());
  // pell looks at the caret only after a touch or a key, and a phone has other ways to move it.
  document.addEventListener("selectionchange", () => {
    if (document.activeElement === content) content.dispatchEvent(new Event("touchend"));
  });

  window.note = {
    style(css) {
      sheet.textContent = css;
    },
    addFont({ url, weight }) {
      document.fonts.add(new FontFace("Inter", 'url("' + url + '")', { weight }));
    },
    toggleHeading: () => shapeLine(isHeading() ? "plain" : "heading"),
    toggleBullets: () => shapeLine(isBullet() ? "plain" : "bullet"),
    moveToEnd() {
      let last = content;
      while (last.lastChild && last.lastChild.nodeName !== "BR") last = last.lastChild;
      getSelection().collapse(last, last.length || last.childNodes.length);
      content.scrollTop = content.scrollHeight;
    },
    findCaret() {
      if (!isCaretLost) return;
      content.focus();
      note.moveToEnd();
    },
  };
`;

/** The script that calls one of `window.note`'s methods. */
export const pageCall = (method, value) => `note.${method}(${JSON.stringify(value)})`;
