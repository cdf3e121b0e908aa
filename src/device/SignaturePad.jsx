import { useImperativeHandle, useRef } from "react";
import { StyleSheet, View } from "react-native";
import SignatureCanvas from "react-native-signature-canvas";
import { palettes } from "@/styles/colors";

const ANSWER_WITHIN_MS = 10_000;

// Leaves only the canvas of the library's page: the screen has its own frame and buttons.
const BARE_CANVAS = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; }
  .m-signature-pad--footer, img { display: none; }`;

const bytesOf = (dataUrl) => Uint8Array.from(atob(dataUrl.split(",")[1]), (character) => character.charCodeAt(0));

/** Must not lie inside a scroll view or anything else that takes touches, or it draws only dots. */
export default function SignaturePad({ ref, label, onDraw }) {
  const canvas = useRef(null);
  const size = useRef(null);
  const onAnswer = useRef(null);
  const answer = (value) => onAnswer.current?.(value);

  /** The canvas lives in a web view, and answers through callbacks. It stays silent if the system has ended it. */
  function ask(method) {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(new Error("The signature pad did not answer")), ANSWER_WITHIN_MS);
      onAnswer.current = (value) => {
        clearTimeout(timer);
        resolve(value);
      };
      canvas.current[method]();
    });
  }

  async function read() {
    const dataUrl = await ask("readSignature");
    if (!dataUrl) return null;
    const strokes = JSON.parse(await ask("getData")).map(({ points }) => points.map(({ x, y }) => ({ x, y })));
    return { png: bytesOf(dataUrl), strokes, ...size.current };
  }

  useImperativeHandle(ref, () => ({ read, clear: () => canvas.current.clearSignature() }));

  return (
    <View
      accessible
      aria-label={label}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => (size.current = { width: layout.width, height: layout.height })}
    >
      <SignatureCanvas
        ref={canvas}
        webStyle={BARE_CANVAS}
        penColor={palettes.light.ink}
        minWidth={1}
        minDistance={2}
        onEnd={onDraw}
        onOK={answer}
        onEmpty={answer}
        onGetData={answer}
      />
    </View>
  );
}
