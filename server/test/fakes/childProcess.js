// Stands in for the engine or the parser. The request is a command; the reply is this process's id.
process.on('message', (command) => {
  if (command === 'crash') process.exit(1);
  if (command !== 'hang') process.send(process.pid);
});
