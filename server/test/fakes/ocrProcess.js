// Stands in for the OCR process. The image's bytes are a command; the reply is this process's id.
process.on('message', ({ image }) => {
  const command = Buffer.from(image).toString();
  if (command === 'crash') process.exit(1);
  if (command !== 'hang') process.send({ lines: [String(process.pid)] });
});
