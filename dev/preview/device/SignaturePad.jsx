import { useImperativeHandle, useRef } from "react";

const PEN = { strokeStyle: "#181818", lineWidth: 3, lineCap: "round", lineJoin: "round" };
const FILL_PARENT = { position: "absolute", width: "100%", height: "100%", background: "#fff", touchAction: "none" };

const pointOf = ({ nativeEvent }) => ({ x: nativeEvent.offsetX, y: nativeEvent.offsetY });

export default function SignaturePad({ ref, label, onDraw }) {
  const canvas = useRef(null);
  const strokes = useRef([]);

  // Giving a canvas a size also wipes it.
  function clear() {
    strokes.current = [];
    Object.assign(canvas.current, { width: canvas.current.clientWidth, height: canvas.current.clientHeight });
  }

  async function read() {
    if (strokes.current.length === 0) return null;
    const { width, height } = canvas.current;
    const png = await new Promise((resolve) => canvas.current.toBlob(resolve));
    return { png: new Uint8Array(await png.arrayBuffer()), strokes: strokes.current, width, height };
  }

  function drawTo(point) {
    const stroke = strokes.current.at(-1);
    const from = stroke.at(-1) ?? point;
    stroke.push(point);
    const pen = Object.assign(canvas.current.getContext("2d"), PEN);
    pen.stroke(new Path2D(`M${from.x} ${from.y}L${point.x} ${point.y}`));
  }

  function beginStroke(event) {
    if (strokes.current.length === 0) clear();
    canvas.current.setPointerCapture(event.pointerId);
    strokes.current.push([]);
    drawTo(pointOf(event));
  }

  useImperativeHandle(ref, () => ({ clear, read }));

  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label={label}
      style={FILL_PARENT}
      onPointerDown={beginStroke}
      onPointerMove={(event) => canvas.current.hasPointerCapture(event.pointerId) && drawTo(pointOf(event))}
      onLostPointerCapture={() => onDraw?.()}
    />
  );
}
