# Build from the repository root: docker build -f backend/Dockerfile -t tratta-backend .
FROM node:24-slim

ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 TSX_DISABLE_CACHE=1
WORKDIR /app

COPY package.json package-lock.json ./
COPY core/package.json core/
COPY backend/package.json backend/
RUN npm ci --omit=dev --ignore-scripts --workspace core --workspace backend \
  && npm cache clean --force

COPY core/src core/src
COPY backend/src backend/src
COPY backend/data backend/data

USER node
EXPOSE 3000

# Node runs without npm or a shell, so that it receives SIGTERM itself.
CMD ["node", "--import", "tsx", "backend/src/main.ts"]
