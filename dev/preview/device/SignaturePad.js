import { useImperativeHandle, useRef } from 'react';

const PEN_STYLE = { strokeStyle: '#101828', lineWidth: 2.5, lineCap: 'round', lineJoin: 'round' };

export function SignaturePad({ ref, onChange, onDrawingChange, accessibilityLabel }) {
  const canvasRef = useRef(null);
  const isEmptyRef = useRef(true);

  // Assigning a canvas's size also erases it.
  function resetCanvas() {
    const canvas = canvasRef.current;
    canvas.width = canvas.clientWidth;
    canvas.height = canvas.clientHeight;
    isEmptyRef.current = true;
  }

  useImperativeHandle(ref, () => ({
    clear() {
      resetCanvas();
      onChange(null);
    },
  }));

  function startStroke(event) {
    if (isEmptyRef.current) {
      resetCanvas();
    }
    isEmptyRef.current = false;
    canvasRef.current.setPointerCapture(event.pointerId);
    Object.assign(canvasRef.current.getContext('2d'), PEN_STYLE).beginPath();
    extendStroke(event);
    onDrawingChange?.(true);
  }

  function extendStroke({ pointerId, nativeEvent }) {
    if (canvasRef.current.hasPointerCapture(pointerId)) {
      const context = canvasRef.current.getContext('2d');
      context.lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
      context.stroke();
    }
  }

  function endStroke() {
    onDrawingChange?.(false);
    onChange(canvasRef.current.toDataURL('image/png'));
  }

  return (
    <canvas
      ref={canvasRef}
      className="device-view device-signature-pad"
      role="img"
      aria-label={accessibilityLabel}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onLostPointerCapture={endStroke}
    />
  );
}
