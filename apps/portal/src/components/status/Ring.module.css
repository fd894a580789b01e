.ring {
  display: grid;
  flex: none;
  place-items: center;
}

.ring > * {
  grid-area: 1 / 1;
}
