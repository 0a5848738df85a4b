import { RichEditor } from "react-native-pell-rich-editor";

const FILLING = { border: 0, flex: 1, minHeight: 0, width: "100%" };

/** pell's own component and page, with an iframe where a phone has a web view. */
export class FramedEditor extends RichEditor {
  connect = (frame) => {
    const listening = new AbortController();
    const hear = ({ source, data }) =>
      source === frame.contentWindow && this.onMessage({ nativeEvent: { data } });
    // On a phone, pressing a button takes no caret out of a web view.
    const keepCaret = (event) => event.target.closest("[role=toolbar]") && event.preventDefault();
    window.addEventListener("message", hear, listening);
    window.addEventListener("mousedown", keepCaret, listening);

    this.setRef({
      postMessage: (data) =>
        frame.contentWindow?.dispatchEvent(new MessageEvent("message", { data })),
    });
    return () => listening.abort();
  };

  renderWebView() {
    return (
      <iframe
        ref={this.connect}
        title="Note editor"
        srcDoc={this.state.html.html}
        style={FILLING}
        onLoad={this.init}
      />
    );
  }
}
