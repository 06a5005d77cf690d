const recordCanvasText = () => {
  const { fillText } = CanvasRenderingContext2D.prototype;
  window.drawnText = '';
  CanvasRenderingContext2D.prototype.fillText = function (text, x, y) {
    const point = this.getTransform().transformPoint({ x, y });
    if (point.x < this.canvas.width && point.y < this.canvas.height)
      window.drawnText += text;
    window.drawnCanvas = this;
    fillText.call(this, text, x, y);
  };
};

/** Presses Share. Returns the file, the text drawn within it (without spaces) and its corner colour. */
export const shareImage = async (app) => {
  await app.page.evaluate(recordCanvasText);
  const file = await app.download('Share');
  const drawing = await app.page.evaluate(() => ({
    text: window.drawnText.replace(/\s/g, ''),
    cornerRgba: [...window.drawnCanvas.getImageData(0, 0, 1, 1).data],
  }));
  return { ...file, ...drawing };
};
