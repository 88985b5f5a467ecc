// Refuses an oversized file before it is sent: a proxy would answer without naming the limit.
document.addEventListener("change", ({ target: input }) => {
  if (!input.dataset.maxBytes) return;
  const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
  input.setCustomValidity(isTooLarge ? input.dataset.tooLargeMessage : "");
  if (isTooLarge) input.reportValidity();
});
